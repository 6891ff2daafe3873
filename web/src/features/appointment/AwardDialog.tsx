import { formatUsd } from '../../../../src/utils/money';
import { awardBid } from '../../api/appointments';
import { getServerNow } from '../../api/serverClock';
import type { Appointment, Schemas } from '../../api/types';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/form/ConfirmDialog';
import { BidDetails } from './BidTile';

interface AwardDialogProps {
  appointment: Appointment;
  /** The bid as the user saw it. A live update never changes the amount being confirmed. */
  bid: Schemas['StaffBid'];
  onBidChange: (bid: Schemas['StaffBid']) => void;
  onClose: () => void;
}

export function AwardDialog({
  appointment,
  bid,
  onBidChange,
  onClose,
}: AwardDialogProps) {
  const currentBid = appointment.bids.find(({ id }) => id === bid.id) ?? bid;
  const hasChanged = currentBid.amountCents !== bid.amountCents;
  const isBiddingOpen = getServerNow() < Date.parse(appointment.bidDeadline);
  const { companyName } = bid.provider;

  return (
    <ConfirmDialog
      title={`Award to ${companyName}?`}
      description={`${isBiddingOpen ? 'Bidding ends now, before its deadline. ' : ''}Every bidder is told the result.`}
      submitLabel={`Award for ${formatUsd(bid.amountCents)}`}
      isBlocked={hasChanged}
      submit={() =>
        awardBid(appointment.id, {
          bidId: bid.id,
          amountCents: bid.amountCents,
        })
      }
      successMessage={`Awarded to ${companyName}.`}
      onClose={onClose}
    >
      <BidDetails bid={currentBid} />
      {hasChanged && (
        <Banner
          tone="warning"
          action={
            <Button size="small" onClick={() => onBidChange(currentBid)}>
              Use new amount
            </Button>
          }
        >
          The bid is now {formatUsd(currentBid.amountCents)}.
        </Banner>
      )}
    </ConfirmDialog>
  );
}
