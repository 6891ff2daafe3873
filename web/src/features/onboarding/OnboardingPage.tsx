import { mdiCheck, mdiLinkVariantOff } from '@mdi/js';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useLocation } from 'react-router';
import { hasErrorCode } from '../../api/errors';
import { submitOnboarding, useOnboarding } from '../../api/onboarding';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Form, FormError } from '../../components/form/Form';
import { UnsavedChangesGuard } from '../../components/form/UnsavedChangesGuard';
import { useApiForm } from '../../components/form/useApiForm';
import { PublicLayout } from '../../components/PublicLayout';
import { QueryState } from '../../components/QueryState';
import { ProviderFields } from '../providers/ProviderFields';
import { parseProvider, toProviderValues } from '../providers/providerValues';
import { DocumentUploader } from './DocumentUploader';

interface OnboardingProps {
  token: string;
  invitation: Schemas['InvitationDetail'];
}

function OnboardingForm({
  token,
  invitation,
  onSubmitted,
}: OnboardingProps & { onSubmitted: () => void }) {
  const form = useApiForm({
    defaultValues: toProviderValues(invitation),
    parse: parseProvider,
    submit: body => submitOnboarding(token, body),
    onSuccess: onSubmitted,
  });
  return (
    <FormProvider {...form}>
      <Form form={form}>
        <h2>About you</h2>
        <ProviderFields isOwnProfile />
        <hr />
        <DocumentUploader token={token} documents={invitation.documents} />
        <FormError form={form} />
        <Button type="submit" variant="primary" isPending={form.isPending}>
          Submit for review
        </Button>
      </Form>
      <UnsavedChangesGuard form={form} />
    </FormProvider>
  );
}

function OnboardingSteps({ token, invitation }: OnboardingProps) {
  const [isEditing, setIsEditing] = useState(invitation.submittedAt === null);
  if (isEditing) {
    return (
      <OnboardingForm
        token={token}
        invitation={invitation}
        onSubmitted={() => setIsEditing(false)}
      />
    );
  }
  return (
    <EmptyState
      icon={mdiCheck}
      tone="success"
      title="Submitted for review"
      message={`We’ll e-mail ${invitation.email} once ${invitation.clientCompanyName} approves you. Then sign in to the Tenderway app.`}
      action={
        <Button onClick={() => setIsEditing(true)}>Change my details</Button>
      }
    />
  );
}

export function OnboardingPage() {
  const token =
    new URLSearchParams(useLocation().hash.slice(1)).get('token') ?? '';
  const onboarding = useOnboarding(token);
  const companyName = onboarding.data?.clientCompanyName;

  return (
    <PublicLayout
      isWide
      title="Join Tenderway"
      subtitle={
        companyName && `${companyName} invited you to bid on its appointments.`
      }
    >
      {hasErrorCode(onboarding.error, 'invalid_token') ? (
        <EmptyState
          icon={mdiLinkVariantOff}
          tone="warning"
          title="This link no longer works"
          message="If you’ve been approved, sign in to the Tenderway app. Otherwise ask the company that invited you to send a new link."
        />
      ) : (
        <QueryState query={onboarding}>
          {invitation => (
            <OnboardingSteps
              key={token}
              token={token}
              invitation={invitation}
            />
          )}
        </QueryState>
      )}
    </PublicLayout>
  );
}
