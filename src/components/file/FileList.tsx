import type { ReactNode } from 'react';

import { formatFileDetails } from '@/i18n/format/formatAnnotations';
import type { KnownFile } from '@/storage/schemas';

import { RowGroup } from '../Card';
import { ListRow } from '../ListRow';

/** Names files in a dialog. Exports of one tree often share a name, so each has its details. */
export function FileList({ files }: { readonly files: readonly KnownFile[] }): ReactNode {
  if (files.length === 0) return null;
  return (
    <RowGroup>
      {files.map((file) => (
        <ListRow key={file.id} title={file.fileName} subtitle={formatFileDetails(file)} />
      ))}
    </RowGroup>
  );
}
