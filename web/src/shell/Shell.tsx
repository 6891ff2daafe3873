import { useEffect, useRef, useState } from 'react';
import {
  Outlet,
  ScrollRestoration,
  useLocation,
  useNavigate,
} from 'react-router';
import { useLiveUpdates } from '../api/live/useLiveUpdates';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { useShortcuts } from '../hooks/useShortcuts';
import { SECTIONS } from './sections';
import { ShortcutsDialog } from './ShortcutsDialog';
import { Sidebar } from './Sidebar';
import './Shell.css';

export function Shell() {
  const connectionStatus = useLiveUpdates();
  const navigate = useNavigate();
  const { pathname } = useLocation();
  const mainRef = useRef<HTMLElement>(null);
  const [isHelpOpen, setIsHelpOpen] = useState(false);

  useShortcuts({
    n: () => navigate('/appointments/new'),
    '?': () => setIsHelpOpen(true),
    ...Object.fromEntries(
      SECTIONS.map(({ shortcut, path }) => [shortcut, () => navigate(path)]),
    ),
  });

  // As after a page load, Tab continues from the top of the new page.
  useEffect(() => {
    if (!mainRef.current?.contains(document.activeElement)) {
      mainRef.current?.focus({ preventScroll: true });
    }
  }, [pathname]);

  return (
    <div className="shell">
      <div className="skip-link">
        <Button variant="primary" onClick={() => mainRef.current?.focus()}>
          Skip to content
        </Button>
      </div>
      <Sidebar
        connectionStatus={connectionStatus}
        onShowShortcuts={() => setIsHelpOpen(true)}
      />
      <main ref={mainRef} className="shell__main" tabIndex={-1}>
        {connectionStatus === 'disconnected' && (
          <div className="shell__notice">
            <Banner tone="warning" title="Reconnecting.">
              What you see may be out of date.
            </Banner>
          </div>
        )}
        {/* The key resets a page's dialogs and input when only the record's id changes. */}
        <Outlet key={pathname} />
      </main>
      {isHelpOpen && <ShortcutsDialog onClose={() => setIsHelpOpen(false)} />}
      <ScrollRestoration />
    </div>
  );
}
