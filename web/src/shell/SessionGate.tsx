import { useQuery } from '@tanstack/react-query';
import { Activity } from 'react';
import { Navigate, useLocation } from 'react-router';
import { profileQuery } from '../api/profile';
import { useIsSignedOut } from '../api/session';
import { PublicLayout } from '../components/PublicLayout';
import { QueryState } from '../components/QueryState';
import { SignInFlow } from '../features/auth/SignInFlow';
import { Shell } from './Shell';

/** Admits signed-in staff. When a session ends mid-task, the page keeps its unsaved input. */
export function SessionGate() {
  const profile = useQuery(profileQuery);
  const isSignedOut = useIsSignedOut();
  const { pathname, search } = useLocation();

  if (profile.data) {
    const { email } = profile.data;
    return (
      <>
        {isSignedOut && (
          <SignInFlow
            initialEmail={email}
            notice="Your session ended. Sign in to continue where you left off."
            // Another person must not inherit the cached data or the open form.
            onSignedIn={signedInEmail =>
              signedInEmail !== email && window.location.reload()
            }
          />
        )}
        <Activity mode={isSignedOut ? 'hidden' : 'visible'}>
          <Shell />
        </Activity>
      </>
    );
  }
  if (isSignedOut) {
    return (
      <Navigate
        to="/sign-in"
        replace
        state={{ returnPath: pathname + search }}
      />
    );
  }
  if (profile.error) {
    return (
      <PublicLayout title="Tenderway">
        <QueryState query={profile}>{() => null}</QueryState>
      </PublicLayout>
    );
  }
  return (
    <p className="visually-hidden" role="status">
      Loading Tenderway
    </p>
  );
}
