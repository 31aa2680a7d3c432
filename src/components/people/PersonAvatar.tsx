import type { ReactNode } from 'react';

import type { Person } from '@/domain/model/records';
import { usePortraits } from '@/hooks/useMedia';

import { Avatar, type AvatarProps } from './Avatar';

interface PersonAvatarProps extends Pick<AvatarProps, 'size' | 'ring'> {
  readonly person: Person;
}

export function PersonAvatar(props: PersonAvatarProps): ReactNode {
  const photos = usePortraits(props.person);
  return <Avatar photos={photos} {...props} />;
}
