import { useServerNow } from '../../api/serverClock';
import { formatInterval } from '../../utils/format';

export function BidDeadline({ deadline }: { deadline: string }) {
  const remainingMs = Date.parse(deadline) - useServerNow(5000);
  return remainingMs > 0
    ? `Closes in ${formatInterval(remainingMs)}`
    : 'Bidding closed';
}
