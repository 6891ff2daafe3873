import { useBeforeUnload, useBlocker } from 'react-router';
import { Button } from '../Button';
import { Dialog } from '../Dialog';

/** Location state of a navigation that follows a successful save. */
export const SAVED_STATE = { isSaved: true };

/** Asks before a navigation or reload discards a page's form. */
export function UnsavedChangesGuard({ isDirty }: { isDirty: boolean }) {
  const blocker = useBlocker(({ nextLocation, historyAction }) => {
    const followsSave = historyAction !== 'POP' && nextLocation.state?.isSaved;
    return isDirty && !followsSave;
  });
  useBeforeUnload(event => {
    if (isDirty) {
      event.preventDefault();
    }
  });

  if (blocker.state !== 'blocked') {
    return null;
  }
  return (
    <Dialog title="Leave without saving?" onClose={blocker.reset}>
      <div className="stack">
        <p className="secondary">What you entered on this page will be lost.</p>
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
