import { AreaStops } from '../../components/AppointmentStops';
import { Card } from '../../components/Card';
import { FactChips } from '../../components/FactChips';
import { OfferStateChip } from '../../components/OfferStateChip';
import { ScheduleHeader } from '../../components/ScheduleHeader';
import type { OfferSummary } from '../../types/api';

/** An offer's facts, with its areas in place of its addresses. */
export function OfferSummaryCard({ offer }: { offer: OfferSummary }) {
  return (
    <Card>
      <ScheduleHeader appointment={offer}>
        <OfferStateChip offer={offer} />
      </ScheduleHeader>
      <FactChips facts={offer} isComplete />
      <AreaStops facts={offer} />
    </Card>
  );
}
