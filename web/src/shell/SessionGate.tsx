import { useQuery } from '@tanstack/react-query';
import { Activity } from 'react';
import { Navigate, useLocation } from 'react-router';
import { profileQuery } from '../api/profile';
import { useSessionState } from '../api/session';
import { Logo } from '../components/Logo';
import { PublicLayout } from '../components/PublicLayout';
import { QueryState } from '../components/QueryState';
import { SignInFlow } from '../features/auth/SignInFlow';
import { Shell } from './Shell';
import './SessionGate.css';

/** Renders the shell only for signed-in staff. When a session ends mid-task, the page keeps its unsaved input. */
export function SessionGate() {
  const profile = useQuery(profileQuery);
  const { isSignedOut } = useSessionState();
  const { pathname, search } = useLocation();

  if (profile.data) {
    return (
      <>
        {isSignedOut && (
          <SignInFlow
            initialEmail={profile.data.email}
            notice="Your session ended. Sign in to continue where you left off."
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
    <main className="session-loading">
      <div role="status" aria-label="Loading">
        <Logo size={56} />
      </div>
      <h1 className="visually-hidden">Tenderway</h1>
    </main>
  );
}
