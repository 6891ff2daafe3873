import { useBeforeUnload, useBlocker } from 'react-router';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import type { SubmittableForm } from './useApiForm';

/** Location state of a navigation that follows a successful save. */
export const SAVED_STATE = { isSaved: true };

/** Asks before a navigation or reload discards the input of `form`. */
export function UnsavedChangesGuard({ form }: { form: SubmittableForm }) {
  const blocker = useBlocker(({ nextLocation, historyAction }) => {
    const followsSave = historyAction !== 'POP' && nextLocation.state?.isSaved;
    return form.isDirty && !followsSave;
  });
  useBeforeUnload(event => {
    if (form.isDirty) {
      event.preventDefault();
    }
  });

  if (blocker.state !== 'blocked') {
    return null;
  }
  return (
    <Dialog title="Leave without saving?" onClose={blocker.reset}>
      <div className="stack">
        <p className="secondary">What you entered will be lost.</p>
        <div className="row dialog__actions">
          <Button onClick={() => blocker.reset()}>Keep editing</Button>
          <Button variant="danger" onClick={() => blocker.proceed()}>
            Discard
          </Button>
        </div>
      </div>
    </Dialog>
  );
}
