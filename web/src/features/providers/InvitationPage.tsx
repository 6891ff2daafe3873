import { mdiCheck, mdiEmailSyncOutline } from '@mdi/js';
import { useState } from 'react';
import { useNavigate, useParams } from 'react-router';
import {
  approveInvitation,
  resendInvitation,
  revokeInvitation,
  useInvitation,
} from '../../api/invitations';
import type { Schemas } from '../../api/types';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CompanyDate } from '../../components/CompanyDate';
import { ConfirmDialog } from '../../components/form/ConfirmDialog';
import { Page } from '../../components/Page';
import { QueryPage } from '../../components/QueryState';
import { InvitationBadge } from './InvitationBadge';
import { DocumentsCard, ProfileCard } from './ProfileCards';

const INVITATIONS_PATH = '/providers?status=invited';

function InvitationView({
  invitation,
}: {
  invitation: Schemas['InvitationDetail'];
}) {
  const navigate = useNavigate();
  const [openDialog, setOpenDialog] = useState<
    'approve' | 'resend' | 'revoke'
  >();
  const { id, email, submittedAt } = invitation;
  const name = invitation.companyName ?? email;

  const dialogs = {
    approve: {
      title: `Approve ${name}?`,
      description:
        'They can sign in to the app, and get the open offers that match their services.',
      submitLabel: 'Approve provider',
      successMessage: `${name} is approved.`,
      submit: () =>
        approveInvitation(id).then(provider =>
          navigate(`/providers/${provider.id}`, { replace: true }),
        ),
    },
    resend: {
      title: 'Send the invitation again?',
      description: `${email} gets a new link and temporary password. The old link stops working.`,
      submitLabel: 'Send again',
      successMessage: 'Invitation sent again.',
      submit: () => resendInvitation(id),
    },
    revoke: {
      title: 'Revoke this invitation?',
      description:
        'The link stops working, and their details and documents are deleted.',
      submitLabel: 'Revoke invitation',
      isDestructive: true,
      successMessage: 'Invitation revoked.',
      submit: () =>
        revokeInvitation(id).then(() =>
          navigate(INVITATIONS_PATH, { replace: true }),
        ),
    },
  };

  return (
    <Page
      title={name}
      parentPath={INVITATIONS_PATH}
      badge={<InvitationBadge invitation={invitation} />}
      subtitle="Provider invitation"
      actions={
        <>
          <Button onClick={() => setOpenDialog('revoke')}>Revoke</Button>
          <Button
            icon={mdiEmailSyncOutline}
            onClick={() => setOpenDialog('resend')}
          >
            Resend
          </Button>
          {submittedAt && (
            <Button
              variant="primary"
              icon={mdiCheck}
              onClick={() => setOpenDialog('approve')}
            >
              Approve
            </Button>
          )}
        </>
      }
    >
      {!submittedAt && (
        <Banner tone="neutral">
          You can approve this provider once they submit their details and
          credentials.
        </Banner>
      )}
      <div className="columns columns--aside-first">
        <ProfileCard
          profile={invitation}
          extraDetails={{
            Invited: <CompanyDate instant={invitation.createdAt} />,
            Submitted: submittedAt && <CompanyDate instant={submittedAt} />,
            'Link valid until': <CompanyDate instant={invitation.expiresAt} />,
          }}
        />
        <DocumentsCard documents={invitation.documents} />
      </div>
      {openDialog && (
        <ConfirmDialog
          {...dialogs[openDialog]}
          onClose={() => setOpenDialog(undefined)}
        />
      )}
    </Page>
  );
}

export function InvitationPage() {
  const { id = '' } = useParams();
  return (
    <QueryPage
      query={useInvitation(id)}
      title="Invitation"
      parentPath={INVITATIONS_PATH}
    >
      {invitation => <InvitationView invitation={invitation} />}
    </QueryPage>
  );
}
