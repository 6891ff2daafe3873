import { mdiDeleteOutline, mdiTrayArrowUp } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import { describeError } from '../../api/errors';
import { deleteDocument, uploadDocument } from '../../api/onboarding';
import { useRules } from '../../api/profile';
import type { Schemas } from '../../api/types';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { formatFileSize } from '../../utils/format';
import { DocumentItem } from '../providers/DocumentItem';
import './DocumentUploader.css';

/** Uploads one file at a time, and returns a message for each that failed. */
async function uploadFiles(
  token: string,
  files: File[],
  maxBytes = Infinity,
): Promise<string[]> {
  const failures: string[] = [];
  for (const file of files) {
    if (file.size > maxBytes) {
      failures.push(
        `${file.name}: This file is larger than ${formatFileSize(maxBytes)}.`,
      );
    } else {
      await uploadDocument(token, file).catch(error =>
        failures.push(`${file.name}: ${describeError(error)}`),
      );
    }
  }
  return failures;
}

export function DocumentUploader({
  token,
  documents,
}: {
  token: string;
  documents: Schemas['DocumentOutput'][];
}) {
  const maxBytes = useRules().data?.documentMaxBytes;
  const upload = useMutation({
    mutationFn: (files: File[]) => uploadFiles(token, files, maxBytes),
  });
  const removal = useMutation({
    mutationFn: (documentId: string) => deleteDocument(token, documentId),
  });

  return (
    <>
      <div>
        <h2>Credentials</h2>
        <p className="secondary">
          Your license, insurance or interpreter certificate. Only the company
          that invited you sees them.
        </p>
      </div>
      {documents.length > 0 && (
        <ul className="item-list">
          {documents.map(document => (
            <DocumentItem
              key={document.id}
              document={document}
              action={
                <IconButton
                  icon={mdiDeleteOutline}
                  label={`Remove ${document.fileName}`}
                  disabled={removal.isPending}
                  onClick={() => removal.mutate(document.id)}
                />
              }
            />
          ))}
        </ul>
      )}
      <label className="drop-zone">
        <Icon path={mdiTrayArrowUp} size={24} />
        <strong aria-live="polite">
          {upload.isPending ? 'Uploading…' : 'Add documents'}
        </strong>
        <span className="caption">
          PDF or photo
          {maxBytes && `, up to ${formatFileSize(maxBytes)} each`}
        </span>
        <input
          type="file"
          multiple
          accept="application/pdf,image/jpeg,image/png,image/webp,image/heic"
          onChange={({ target }) => {
            upload.mutate([...(target.files ?? [])]);
            // Lets the same file be chosen again after a failure.
            target.value = '';
          }}
        />
      </label>
      {upload.data?.map(failure => (
        <Banner key={failure} tone="danger">
          {failure}
        </Banner>
      ))}
      {removal.error && (
        <Banner tone="danger">{describeError(removal.error)}</Banner>
      )}
    </>
  );
}
