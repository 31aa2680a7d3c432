import type { ReactNode } from 'react';

import type { Person } from '@/domain/model/records';
import { useAvatarPhoto } from '@/hooks/usePersonPhotos';

import { Avatar } from './Avatar';

interface PersonAvatarProps {
  readonly person: Person;
  readonly size?: number;
}

export function PersonAvatar({ person, size }: PersonAvatarProps): ReactNode {
  const photo = useAvatarPhoto(person);
  return <Avatar person={person} photo={photo} size={size} />;
}
