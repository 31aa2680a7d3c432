import { i18n } from '../i18n';

const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * BYTES_PER_KILOBYTE;
const BYTES_PER_GIGABYTE = 1024 * BYTES_PER_MEGABYTE;

export function formatByteCount(byteCount: number): string {
  if (byteCount >= BYTES_PER_GIGABYTE)
    return i18n.t('storage:size.gigabytes', { value: byteCount / BYTES_PER_GIGABYTE });
  if (byteCount >= BYTES_PER_MEGABYTE)
    return i18n.t('storage:size.megabytes', { value: byteCount / BYTES_PER_MEGABYTE });
  return i18n.t('storage:size.kilobytes', { value: Math.ceil(byteCount / BYTES_PER_KILOBYTE) });
}
