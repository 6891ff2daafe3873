import { mdiCheck, mdiEmailOutline, mdiPlus } from '@mdi/js';
import { useState } from 'react';
import { useProfile } from '../../api/profile';
import {
  inviteStaffMember,
  removeStaffMember,
  useStaffMembers,
} from '../../api/staff';
import type { Schemas } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { CompanyDate } from '../../components/CompanyDate';
import type { Column } from '../../components/DataTable';
import { NameCell } from '../../components/tableCells';
import { ConfirmDialog } from '../../components/form/ConfirmDialog';
import { TextField } from '../../components/form/fields';
import { FormDialog } from '../../components/form/FormDialog';
import { useDialogForm } from '../../components/form/useDialogForm';
import { Page } from '../../components/Page';
import { PagedTable } from '../../components/PagedTable';
import { parseEmail } from '../../parsing/contact';
import { combineResults } from '../../parsing/result';
import { parseLine } from '../../parsing/text';

type Member = Schemas['StaffMemberOutput'];

const COLUMNS: Column<Member>[] = [
  {
    header: 'Name',
    render: row => (
      <NameCell name={row.name} caption={row.email}>
        <strong>{row.name}</strong>
      </NameCell>
    ),
  },
  {
    header: 'Added',
    width: 150,
    render: row => <CompanyDate instant={row.createdAt} />,
  },
  {
    header: 'Status',
    width: 120,
    render: row =>
      row.hasPassword ? (
        <Badge label="Active" icon={mdiCheck} tone="success" />
      ) : (
        <Badge label="Invited" icon={mdiEmailOutline} />
      ),
  },
];

function InviteColleagueDialog({ onClose }: { onClose: () => void }) {
  const form = useDialogForm({
    defaultValues: { name: '', email: '' },
    parse: values =>
      combineResults({
        name: parseLine(values.name, 'Enter their name.'),
        email: parseEmail(values.email),
      }),
    submit: inviteStaffMember,
    successMessage: 'Invitation sent.',
    onClose,
  });
  return (
    <FormDialog
      title="Invite a colleague"
      description="They get a temporary password by e-mail, and the same access as you."
      submitLabel="Send invitation"
      form={form}
      onClose={onClose}
    >
      <TextField form={form} name="name" label="Name" />
      <TextField form={form} name="email" label="E-mail" inputMode="email" />
    </FormDialog>
  );
}

export function StaffPage() {
  const { id: ownId, company } = useProfile();
  const members = useStaffMembers();
  const [isInviting, setIsInviting] = useState(false);
  const [memberToRemove, setMemberToRemove] = useState<Member>();

  const renderAction = (row: Member) =>
    row.id === ownId ? (
      <span className="secondary">You</span>
    ) : (
      <Button
        size="small"
        aria-label={`Remove ${row.name}`}
        onClick={() => setMemberToRemove(row)}
      >
        Remove
      </Button>
    );

  return (
    <Page
      title="Colleagues"
      subtitle={`Everyone who can sign in for ${company.name}`}
      actions={
        <Button
          variant="primary"
          icon={mdiPlus}
          onClick={() => setIsInviting(true)}
        >
          Invite colleague
        </Button>
      }
    >
      {/* The list always holds the signed-in user, so it has no empty state. */}
      <PagedTable
        label="Colleagues"
        query={members}
        columns={[
          ...COLUMNS,
          { header: 'Access', width: 120, align: 'end', render: renderAction },
        ]}
        emptyState={null}
      />
      {isInviting && (
        <InviteColleagueDialog onClose={() => setIsInviting(false)} />
      )}
      {memberToRemove && (
        <ConfirmDialog
          title={`Remove ${memberToRemove.name}?`}
          description="They are signed out at once. Their entries stay in the audit log."
          submitLabel="Remove colleague"
          isDestructive
          submit={() => removeStaffMember(memberToRemove.id)}
          successMessage="Colleague removed."
          onClose={() => setMemberToRemove(undefined)}
        />
      )}
    </Page>
  );
}
