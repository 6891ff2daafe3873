import { mdiFileImageOutline, mdiFilePdfBox } from '@mdi/js';
import type { ReactNode } from 'react';
import type { Schemas } from '../../api/types';
import { Item } from '../../components/ItemList';
import { formatFileSize } from '../../utils/format';

export function DocumentItem({
  document,
  action,
}: {
  document: Schemas['DocumentOutput'];
  action: ReactNode;
}) {
  const icon =
    document.contentType === 'application/pdf'
      ? mdiFilePdfBox
      : mdiFileImageOutline;
  return (
    <Item
      icon={icon}
      tone="primary"
      title={document.fileName}
      caption={formatFileSize(document.sizeBytes)}
      trailing={action}
    />
  );
}
