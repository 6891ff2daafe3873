import { useEffect } from 'react';
import { Outlet } from 'react-router';
import { useSessionState } from '../api/session';

/** Reloads when the account changes, so that one person never inherits another's cache or form. */
export function AccountBoundary() {
  const { hasAccountChanged } = useSessionState();

  // The page has unmounted by now, so no unsaved form can block the reload.
  useEffect(() => {
    if (hasAccountChanged) {
      window.location.reload();
    }
  }, [hasAccountChanged]);

  return hasAccountChanged ? null : <Outlet />;
}
