import {
  mdiAccessPoint,
  mdiAccessPointOff,
  mdiKeyboardOutline,
  mdiPlus,
} from '@mdi/js';
import { NavLink } from 'react-router';
import { useBoardCounts } from '../api/appointments';
import { usePendingDeletionCount } from '../api/deletionRequests';
import { useAwaitingApprovalCount } from '../api/invitations';
import { useInvoices } from '../api/invoices';
import type { ConnectionStatus } from '../api/live/useLiveUpdates';
import { useProfile, useToday } from '../api/profile';
import { Avatar } from '../components/Avatar';
import { ButtonLink } from '../components/Button';
import { Icon } from '../components/Icon';
import { Logo } from '../components/Logo';
import { SECTIONS } from './sections';
import './Sidebar.css';

const CONNECTION_STATUSES = {
  connecting: { label: 'Connecting', icon: mdiAccessPoint, tone: 'neutral' },
  live: { label: 'Live updates on', icon: mdiAccessPoint, tone: 'success' },
  disconnected: {
    label: 'Live updates off',
    icon: mdiAccessPointOff,
    tone: 'warning',
  },
};

/** Some counts come from a list's first page, which is not known to be complete beyond this. */
const MAX_COUNT = 99;

function PendingCount({ count = 0 }: { count?: number }) {
  return (
    count > 0 && (
      <span className="count tone-warning">
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </span>
    )
  );
}

interface SidebarProps {
  connectionStatus: ConnectionStatus;
  onShowShortcuts: () => void;
}

export function Sidebar({ connectionStatus, onShowShortcuts }: SidebarProps) {
  const { name, company } = useProfile();
  const connection = CONNECTION_STATUSES[connectionStatus];
  const pendingCounts: Record<string, number | undefined> = {
    '/': useBoardCounts(useToday()).data?.attentionCount,
    '/invoices': useInvoices({ status: 'submitted' }).data?.length,
    '/providers': useAwaitingApprovalCount(),
    '/deletion-requests': usePendingDeletionCount(),
  };

  return (
    <nav className="sidebar" aria-label="Main">
      <div className="sidebar__content">
        <div className="sidebar__brand">
          <Logo size={32} />
          <div className="sidebar__label">
            <strong>Tenderway</strong>
            <div className="caption truncate">{company.name}</div>
          </div>
        </div>
        <ButtonLink
          to="/appointments/new"
          variant="primary"
          icon={mdiPlus}
          title="New appointment (N)"
        >
          <span className="sidebar__label">New appointment</span>
        </ButtonLink>
        <div className="sidebar__links">
          {SECTIONS.map(({ path, label, icon, shortcut }) => (
            <NavLink
              key={path}
              to={path}
              className="sidebar__link"
              title={`${label} (${shortcut})`}
            >
              <Icon path={icon} />
              <span className="sidebar__label">{label}</span>
              <PendingCount count={pendingCounts[path]} />
            </NavLink>
          ))}
        </div>
        <div className="sidebar__links sidebar__footer">
          <p
            className={`sidebar__link sidebar__connection tone-${connection.tone}`}
            title={connection.label}
          >
            <Icon path={connection.icon} />
            <span className="sidebar__label">{connection.label}</span>
          </p>
          <button
            type="button"
            className="sidebar__link"
            title="Shortcuts (?)"
            onClick={onShowShortcuts}
          >
            <Icon path={mdiKeyboardOutline} />
            <span className="sidebar__label">Shortcuts</span>
            <kbd aria-hidden="true">?</kbd>
          </button>
          <NavLink
            to="/account"
            className="sidebar__link sidebar__link--account"
            title="Your account"
          >
            <Avatar name={name} />
            <span className="sidebar__label truncate">{name}</span>
          </NavLink>
        </div>
      </div>
    </nav>
  );
}
