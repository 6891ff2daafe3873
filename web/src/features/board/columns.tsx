import { Link } from 'react-router';
import { formatUsd } from '../../../../src/utils/money';
import { useProfile } from '../../api/profile';
import type { Schemas } from '../../api/types';
import { Badge } from '../../components/Badge';
import type { Column } from '../../components/DataTable';
import { TwoLineCell } from '../../components/tableCells';
import { RouteStops } from '../../components/RouteStops';
import {
  describeNeeds,
  formatPatientName,
  getStatusBadge,
  SERVICE_TYPES,
} from '../../labels/appointments';
import { rankAttentionReasons } from '../../labels/attention';
import { formatCount, formatTime } from '../../utils/format';
import { getZoneAbbreviation } from '../../utils/timeZone';
import { BidDeadline } from '../appointment/BidDeadline';
import './columns.css';

type Row = Schemas['BoardAppointment'];

function PickupCell({ row }: { row: Row }) {
  const isInOtherZone = row.timeZone !== useProfile().company.timeZone;
  return (
    <TwoLineCell
      caption={
        isInOtherZone &&
        getZoneAbbreviation(Date.parse(row.scheduledPickupAt), row.timeZone)
      }
    >
      <strong className="numeric">{formatTime(row.scheduledPickupAt)}</strong>
    </TwoLineCell>
  );
}

function renderProvider(row: Row) {
  if (row.providerCompanyName) {
    return (
      <TwoLineCell
        caption={row.awardedAmountCents && formatUsd(row.awardedAmountCents)}
      >
        {row.providerCompanyName}
      </TwoLineCell>
    );
  }
  if (row.status !== 'offered') {
    return <span className="secondary">Not awarded</span>;
  }
  return (
    <TwoLineCell caption={<BidDeadline deadline={row.bidDeadline} />}>
      {row.lowestBidCents
        ? `${formatCount(row.liveBidCount, 'bid')} from ${formatUsd(row.lowestBidCents)}`
        : 'No bids'}
    </TwoLineCell>
  );
}

function renderStatus(row: Row) {
  const [firstReason, ...otherReasons] = rankAttentionReasons(
    row.attentionReasons,
  );
  return (
    <div className="status-cell">
      <Badge {...getStatusBadge(row)} />
      {firstReason && (
        <span
          className={`status-cell__reason tone-${firstReason.tone}`}
          title={otherReasons.map(reason => reason.label).join(', ')}
        >
          {firstReason.label}
          {otherReasons.length > 0 && ` +${otherReasons.length}`}
        </span>
      )}
    </div>
  );
}

export const BOARD_COLUMNS: Column<Row>[] = [
  { header: 'Pickup', width: 100, render: row => <PickupCell row={row} /> },
  {
    header: 'Patient',
    width: '15%',
    render: row => (
      <TwoLineCell caption={row.claimNumber}>
        <Link className="row-link" to={`/appointments/${row.id}`}>
          {formatPatientName(row)}
        </Link>
      </TwoLineCell>
    ),
  },
  {
    header: 'Route',
    render: row => (
      <RouteStops
        pickup={<div className="truncate">{row.pickupArea}</div>}
        destination={
          row.serviceType !== 'interpreting' && (
            <div className="truncate">{row.destArea}</div>
          )
        }
      />
    ),
  },
  {
    header: 'Service',
    isOptional: true,
    render: row => (
      <TwoLineCell caption={describeNeeds(row)}>
        {SERVICE_TYPES[row.serviceType].label}
      </TwoLineCell>
    ),
  },
  { header: 'Provider', render: renderProvider },
  { header: 'Status', width: '22%', render: renderStatus },
];
