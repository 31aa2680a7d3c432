import type { ReactNode } from 'react';

import type { Person } from '@/domain/model/records';
import { useAvatarPhoto } from '@/hooks/usePersonPhotos';

import { Avatar, type AvatarProps } from './Avatar';

interface PersonAvatarProps extends Pick<AvatarProps, 'size' | 'ring'> {
  readonly person: Person;
}

export function PersonAvatar(props: PersonAvatarProps): ReactNode {
  const photo = useAvatarPhoto(props.person);
  return <Avatar photo={photo} {...props} />;
}
