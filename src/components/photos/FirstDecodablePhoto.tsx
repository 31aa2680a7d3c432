import type { ReactNode } from 'react';

import type { Photo } from '@/domain/analysis/photos/readPortraits';
import type { Size } from '@/domain/model/geometry';

import { PhotoImage } from './PhotoImage';

interface FirstDecodablePhotoProps {
  readonly photos: readonly Photo[];
  readonly size: Size;
  /** Shown when none of `photos` can be decoded. */
  readonly fallback: ReactNode;
}

export function FirstDecodablePhoto({
  photos,
  size,
  fallback,
}: FirstDecodablePhotoProps): ReactNode {
  const [photo, ...otherPhotos] = photos;
  if (!photo) return fallback;
  return (
    <PhotoImage
      photo={photo}
      size={size}
      fallback={<FirstDecodablePhoto photos={otherPhotos} size={size} fallback={fallback} />}
    />
  );
}
