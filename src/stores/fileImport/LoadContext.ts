import type { TextEncoding } from '@/domain/model/TextEncoding';
import type { RunOptions } from '@/domain/task/runChunkedTask';
import type { Services } from '@/services/Services';

import type { MediaSource } from '../media/MediaSource';
import type { OpenFile } from '../OpenFile';

export interface LoadContext extends Required<Pick<RunOptions, 'signal' | 'onProgress'>> {
  readonly services: Pick<Services, 'files' | 'hashing'>;
  /** Returns the encoding that overrides the one that the file declares. */
  readonly getChosenEncoding: (fileHash: string) => TextEncoding | null;
}

export interface LoadedFile extends Omit<OpenFile, 'openId'> {
  /** The rest of the archive, still open. Whoever receives it must close it. */
  readonly mediaSource?: MediaSource;
}
