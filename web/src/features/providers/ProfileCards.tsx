import { mdiDownload } from '@mdi/js';
import type { ReactNode } from 'react';
import { fetchDocument } from '../../api/providers';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailList } from '../../components/DetailList';
import { PhoneLink } from '../../components/PhoneLink';
import { useFileDownload } from '../../hooks/useFileDownload';
import { listLanguages, listServices } from '../../labels/providers';
import { DocumentItem } from './DocumentItem';

type Document = Schemas['DocumentOutput'];

function DownloadButton({ document }: { document: Document }) {
  const download = useFileDownload(document.fileName, () =>
    fetchDocument(document.id),
  );
  return (
    <Button
      size="small"
      icon={mdiDownload}
      aria-label={`Download ${document.fileName}`}
      isPending={download.isPending}
      onClick={() => download.mutate()}
    >
      Download
    </Button>
  );
}

export function DocumentsCard({ documents }: { documents: Document[] }) {
  return (
    <Card title="Credentials">
      {documents.length === 0 ? (
        <p className="secondary">No documents on file.</p>
      ) : (
        <ul className="item-list">
          {documents.map(document => (
            <DocumentItem
              key={document.id}
              document={document}
              action={<DownloadButton document={document} />}
            />
          ))}
        </ul>
      )}
    </Card>
  );
}

interface ProfileCardProps {
  profile: Schemas['StaffProviderDetail'] | Schemas['InvitationDetail'];
  extraDetails: Record<string, ReactNode>;
}

export function ProfileCard({ profile, extraDetails }: ProfileCardProps) {
  return (
    <Card title="Profile">
      <DetailList
        details={{
          Contact: profile.contactName,
          Phone: profile.phone && <PhoneLink phone={profile.phone} />,
          'E-mail': profile.email,
          Services: listServices(profile.serviceTypes),
          Languages: listLanguages(profile.languages),
          ...extraDetails,
        }}
      />
    </Card>
  );
}
