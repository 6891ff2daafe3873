import { mdiTagOutline } from '@mdi/js';
import { useState } from 'react';
import type { Appointment, Schemas } from '../../api/types';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { formatCount } from '../../utils/format';
import { AwardDialog } from './AwardDialog';
import { BidDeadline } from './BidDeadline';
import { BidTile } from './BidTile';

type Bid = Schemas['StaffBid'];

const STATUS_RANKS: Record<Bid['status'], number> = {
  won: 0,
  placed: 1,
  lost: 2,
  withdrawn: 3,
};

export function BidsCard({ appointment }: { appointment: Appointment }) {
  const [bidToAward, setBidToAward] = useState<Bid>();
  const { offerCount, openedOfferCount, liveBidCount, lowestBidCents } =
    appointment;
  const bids = [...appointment.bids].sort(
    (first, second) =>
      STATUS_RANKS[first.status] - STATUS_RANKS[second.status] ||
      first.amountCents - second.amountCents,
  );

  return (
    <Card
      title="Bids"
      actions={
        <span className="caption">
          Opened by {openedOfferCount} of {formatCount(offerCount, 'provider')}
          {appointment.status === 'offered' && (
            <>
              {' '}
              · <BidDeadline deadline={appointment.bidDeadline} />
            </>
          )}
        </span>
      }
    >
      {bids.length === 0 ? (
        <EmptyState
          icon={mdiTagOutline}
          title="Waiting for bids"
          message={
            offerCount === 0
              ? 'No provider is eligible. Anyone you approve before the deadline gets this offer.'
              : 'They appear here as providers place them.'
          }
        />
      ) : (
        <ul className="bid-grid">
          {bids.map(bid => (
            <BidTile
              key={bid.id}
              bid={bid}
              isLowest={
                liveBidCount > 1 &&
                bid.status === 'placed' &&
                bid.amountCents === lowestBidCents
              }
              onAward={() => setBidToAward(bid)}
            />
          ))}
        </ul>
      )}
      {bidToAward && (
        <AwardDialog
          appointment={appointment}
          bid={bidToAward}
          onBidChange={setBidToAward}
          onClose={() => setBidToAward(undefined)}
        />
      )}
    </Card>
  );
}
