import { mdiAlertCircleOutline, mdiMapMarkerQuestionOutline } from '@mdi/js';
import { Button, ButtonLink } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Page } from '../components/Page';

export function NotFoundPage() {
  return (
    <Page title="Page not found">
      <div className="card">
        <EmptyState
          icon={mdiMapMarkerQuestionOutline}
          title="Nothing is at this address"
          message="Check the link, or start again from the board."
          action={<ButtonLink to="/">Open the board</ButtonLink>}
        />
      </div>
    </Page>
  );
}

/** Shown when a page throws while rendering. */
export function CrashPage() {
  return (
    <Page title="Something went wrong">
      <div className="card">
        <EmptyState
          icon={mdiAlertCircleOutline}
          tone="danger"
          title="This page stopped working"
          message="Everything you saved is safe. Reload to continue."
          action={
            <Button onClick={() => window.location.reload()}>Reload</Button>
          }
        />
      </div>
    </Page>
  );
}
