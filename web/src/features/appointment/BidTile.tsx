import {
  mdiAlertOutline,
  mdiCar,
  mdiClockCheckOutline,
  mdiMessageTextOutline,
  mdiTrophyOutline,
} from '@mdi/js';
import { Link } from 'react-router';
import { formatUsd } from '../../../../src/utils/money';
import type { Schemas } from '../../api/types';
import { Badge, type BadgeProps } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import {
  describeOnTimeRecord,
  describeVehicle,
  formatVehicleName,
} from '../../labels/providers';
import { formatTime } from '../../utils/format';
import './BidTile.css';

type Bid = Schemas['StaffBid'];

const CLOSED_BID_BADGES: Partial<Record<Bid['status'], BadgeProps>> = {
  won: { label: 'Won', tone: 'success', icon: mdiTrophyOutline },
  lost: { label: 'Not selected' },
  withdrawn: { label: 'Withdrawn' },
};

export function BidDetails({
  bid: { provider, vehicle, note, overlaps, status },
}: {
  bid: Bid;
}) {
  return (
    <ul className="bid-details">
      <li>
        <Icon path={mdiClockCheckOutline} size={16} />
        {describeOnTimeRecord(provider)}
      </li>
      {vehicle && (
        <li>
          <Icon path={mdiCar} size={16} />
          <div>
            {formatVehicleName(vehicle)}
            <div className="caption">{describeVehicle(vehicle)}</div>
          </div>
        </li>
      )}
      {note && (
        <li>
          <Icon path={mdiMessageTextOutline} size={16} />
          <span className="user-text">{note}</span>
        </li>
      )}
      {status === 'placed' &&
        overlaps.map(overlap => (
          <li key={overlap.appointmentId} className="bid-details__warning">
            <Icon path={mdiAlertOutline} size={16} />
            <span>
              Overlaps their{' '}
              <Link to={`/appointments/${overlap.appointmentId}`}>
                {formatTime(overlap.scheduledPickupAt)} {overlap.kind}
              </Link>
            </span>
          </li>
        ))}
    </ul>
  );
}

export function BidTile({
  bid,
  isLowest,
  onAward,
}: {
  bid: Bid;
  isLowest: boolean;
  onAward: () => void;
}) {
  const closedBadge = CLOSED_BID_BADGES[bid.status];
  const { companyName, id: providerId } = bid.provider;
  return (
    <li className={`bid-tile bid-tile--${bid.status}`}>
      <div>
        <div className="row row--spread">
          <span className="amount">{formatUsd(bid.amountCents)}</span>
          {isLowest && <Badge label="Lowest" tone="success" />}
          {closedBadge && <Badge {...closedBadge} />}
        </div>
        <Link className="user-text" to={`/providers/${providerId}`}>
          {companyName}
        </Link>
      </div>
      <BidDetails bid={bid} />
      {bid.status === 'placed' && (
        <Button
          variant="primary"
          aria-label={`Award to ${companyName}`}
          onClick={onAward}
        >
          Award
        </Button>
      )}
    </li>
  );
}
