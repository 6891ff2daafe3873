import { Link } from 'react-router';
import type { Schemas } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Item } from '../../components/ItemList';
import { SERVICE_TYPES } from '../../labels/appointments';
import { formatDateTime } from '../../utils/format';

export function CommitmentList({
  commitments,
}: {
  commitments: Schemas['Commitment'][];
}) {
  return (
    <ul className="item-list">
      {commitments.map(
        ({
          appointmentId,
          kind,
          serviceType,
          scheduledPickupAt,
          pickupArea,
          destArea,
        }) => (
          <Item
            key={appointmentId}
            icon={SERVICE_TYPES[serviceType].icon}
            title={
              <Link to={`/appointments/${appointmentId}`}>
                {formatDateTime(scheduledPickupAt)}
              </Link>
            }
            caption={
              serviceType === 'interpreting'
                ? pickupArea
                : `${pickupArea} to ${destArea}`
            }
            trailing={
              kind === 'bid' ? (
                <Badge label="Bid" />
              ) : (
                <Badge label="Assignment" tone="primary" />
              )
            }
          />
        ),
      )}
    </ul>
  );
}
