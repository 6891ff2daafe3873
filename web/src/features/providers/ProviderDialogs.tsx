import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import {
  fetchProvider,
  reinstateProvider,
  suspendProvider,
  updateProvider,
} from '../../api/providers';
import type { Schemas } from '../../api/types';
import { Banner } from '../../components/Banner';
import {
  ConfirmDialog,
  ReasonDialog,
} from '../../components/form/ConfirmDialog';
import { FormDialog } from '../../components/form/FormDialog';
import { useDialogForm } from '../../components/form/useDialogForm';
import { pickChangedValues } from '../../parsing/result';
import { formatCount } from '../../utils/format';
import { CommitmentList } from './CommitmentList';
import { ProviderFields } from './ProviderFields';
import {
  parseProvider,
  parseProviderFields,
  toProviderValues,
} from './providerValues';

export interface ProviderDialogProps {
  provider: Schemas['StaffProviderDetail'];
  onClose: () => void;
}

export function EditProviderDialog({ provider, onClose }: ProviderDialogProps) {
  const [initialValues] = useState(() => toProviderValues(provider));
  const form = useDialogForm({
    defaultValues: initialValues,
    parse: parseProvider,
    // The request replaces every field, so an untouched one takes a colleague's latest value.
    submit: async parsed =>
      updateProvider(provider.id, {
        ...toProviderValues(await fetchProvider(provider.id)),
        ...pickChangedValues(parsed, parseProviderFields(initialValues)),
      }),
    successMessage: 'Provider saved.',
    onClose,
  });
  return (
    <FormProvider {...form}>
      <FormDialog
        title="Edit provider"
        description="Services and languages decide which offers they get."
        submitLabel="Save changes"
        form={form}
        onClose={onClose}
      >
        <ProviderFields />
      </FormDialog>
    </FormProvider>
  );
}

export function SuspendDialog({ provider, onClose }: ProviderDialogProps) {
  const assignments = provider.commitments.filter(
    ({ kind }) => kind === 'assignment',
  );
  const bidCount = provider.commitments.length - assignments.length;
  return (
    <ReasonDialog
      title={`Suspend ${provider.companyName}?`}
      description={`They lose access to the app at once${bidCount > 0 ? `, which withdraws ${formatCount(bidCount, 'live bid')}` : ''}.`}
      submitLabel="Suspend provider"
      isDestructive
      isBlocked={provider.hasTripInProgress}
      submit={reason => suspendProvider(provider.id, reason)}
      successMessage="Provider suspended."
      onClose={onClose}
    >
      {provider.hasTripInProgress && (
        <Banner tone="danger">
          They are on a trip. You can suspend them once it ends.
        </Banner>
      )}
      {assignments.length > 0 && (
        <>
          <Banner tone="warning">
            {formatCount(assignments.length, 'assignment')} will need another
            provider.
          </Banner>
          <CommitmentList commitments={assignments} />
        </>
      )}
    </ReasonDialog>
  );
}

export function ReinstateDialog({ provider, onClose }: ProviderDialogProps) {
  return (
    <ConfirmDialog
      title={`Reinstate ${provider.companyName}?`}
      description="They can sign in and get offers again. Withdrawn bids stay withdrawn."
      submitLabel="Reinstate provider"
      submit={() => reinstateProvider(provider.id)}
      successMessage="Provider reinstated."
      onClose={onClose}
    />
  );
}
