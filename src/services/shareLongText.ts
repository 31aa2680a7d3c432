import type { SharingService } from './Services';

/** Android passes shared text in a transaction of at most 1 MB. */
const MAX_SHARED_TEXT_LENGTH = 100_000;

/** Shares `text` directly, or as a file named `fileName` when it is too long for that. */
export function shareLongText(
  sharing: SharingService,
  text: string,
  fileName: string,
): Promise<void> {
  if (text.length <= MAX_SHARED_TEXT_LENGTH) return sharing.shareText(text);
  const bytes = new TextEncoder().encode(text);
  return sharing.shareFile({ fileName, mimeType: 'text/plain', bytes });
}
