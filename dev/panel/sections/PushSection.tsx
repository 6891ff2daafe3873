import type { PushType } from '../../controls/pushControls';
import { Section } from '../Section';
import type { ControlsProps } from '../Section';
import { useAction } from '../useAction';

const PUSH_TYPES: [PushType, string][] = [
  ['offer', 'New offer'],
  ['bid_won', 'Bid won'],
  ['bid_lost', 'Bid lost'],
  ['reminder', 'Reminder'],
  ['cancelled', 'Trip cancelled'],
  ['offer_cancelled', 'Offer cancelled'],
  ['offer_expired', 'Offer expired'],
  ['invoice_accepted', 'Invoice accepted'],
  ['invoice_disputed', 'Invoice disputed'],
];

export function PushSection({ controls }: ControlsProps) {
  const { runAction, ...status } = useAction();
  return (
    <Section
      title="Push messages"
      icon="bell-outline"
      summary="Nothing changes on the server"
      {...status}
    >
      <div className="buttons">
        {PUSH_TYPES.map(([type, label]) => (
          <button
            key={type}
            onClick={() => runAction(() => controls.emitPush(type))}
          >
            {label}
          </button>
        ))}
      </div>
    </Section>
  );
}
