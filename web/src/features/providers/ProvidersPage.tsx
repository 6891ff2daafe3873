import { mdiEmailOutline, mdiPlus, mdiVanPassenger } from '@mdi/js';
import { useState } from 'react';
import { inviteProvider, useInvitations } from '../../api/invitations';
import { useProviders } from '../../api/providers';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { EmptyState, NoMatches } from '../../components/EmptyState';
import { SearchFilter } from '../../components/Filters';
import { TextField } from '../../components/form/fields';
import { FormDialog } from '../../components/form/FormDialog';
import { useDialogForm } from '../../components/form/useDialogForm';
import { Page } from '../../components/Page';
import { PagedTable } from '../../components/PagedTable';
import { Tabs } from '../../components/Tabs';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { parseEmail } from '../../parsing/contact';
import { combineResults } from '../../parsing/result';
import { INVITATION_COLUMNS, PROVIDER_COLUMNS } from './columns';

function InviteDialog({ onClose }: { onClose: () => void }) {
  const form = useDialogForm({
    defaultValues: { email: '' },
    parse: values => combineResults({ email: parseEmail(values.email) }),
    submit: inviteProvider,
    successMessage: 'Invitation sent.',
    onClose,
  });
  return (
    <FormDialog
      title="Invite a provider"
      description="They get a link to enter their details and credentials. They can use the app once you approve them."
      submitLabel="Send invitation"
      form={form}
      onClose={onClose}
    >
      <TextField form={form} name="email" label="E-mail" inputMode="email" />
    </FormDialog>
  );
}

function ProviderList({ status }: { status: Schemas['ProviderStatus'] }) {
  const { getFilter, updateFilters } = useUrlFilters();
  const searchText = getFilter('q');
  const providers = useProviders({ status, q: searchText || undefined });
  const emptyMessage =
    status === 'active'
      ? 'Invite a transport company or an interpreter to start getting bids.'
      : 'A provider you suspend appears here, and can be reinstated.';
  return (
    <>
      <SearchFilter
        label="Search providers"
        value={searchText}
        onChange={q => updateFilters({ q })}
      />
      <PagedTable
        label="Providers"
        query={providers}
        columns={PROVIDER_COLUMNS}
        emptyState={
          searchText ? (
            <NoMatches onClear={() => updateFilters({ q: undefined })} />
          ) : (
            <EmptyState
              icon={mdiVanPassenger}
              title={`No ${status} providers`}
              message={emptyMessage}
            />
          )
        }
      />
    </>
  );
}

export function ProvidersPage() {
  const { getChoice, updateFilters } = useUrlFilters();
  const invitations = useInvitations();
  const [isInviting, setIsInviting] = useState(false);
  const tabs = [
    { value: 'active', label: 'Active' },
    { value: 'suspended', label: 'Suspended' },
    { value: 'invited', label: 'Invitations', count: invitations.data?.length },
  ] as const;
  const tab = getChoice('status', tabs) ?? 'active';

  return (
    <Page
      title="Providers"
      subtitle="Credentialed drivers and interpreters who get your offers"
      actions={
        <Button
          variant="primary"
          icon={mdiPlus}
          onClick={() => setIsInviting(true)}
        >
          Invite provider
        </Button>
      }
    >
      <Tabs
        label="Status"
        options={tabs}
        value={tab}
        onChange={status => updateFilters({ status })}
      />
      {tab === 'invited' ? (
        <PagedTable
          label="Invitations"
          query={invitations}
          columns={INVITATION_COLUMNS}
          emptyState={
            <EmptyState
              icon={mdiEmailOutline}
              title="No open invitations"
              message="Providers you invite appear here until you approve them."
            />
          }
        />
      ) : (
        <ProviderList status={tab} />
      )}
      {isInviting && <InviteDialog onClose={() => setIsInviting(false)} />}
    </Page>
  );
}
