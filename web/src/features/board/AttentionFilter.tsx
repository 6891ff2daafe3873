import type { Schemas } from '../../api/types';
import { Icon } from '../../components/Icon';
import { ATTENTION_OPTIONS } from '../../labels/attention';
import './AttentionFilter.css';

type Reason = Schemas['AttentionReason'];

interface AttentionFilterProps {
  counts: Schemas['BoardCounts']['attentionReasonCounts'];
  value: Reason | undefined;
  onChange: (reason: Reason | undefined) => void;
}

export function AttentionFilter({
  counts,
  value,
  onChange,
}: AttentionFilterProps) {
  const reasons = ATTENTION_OPTIONS.filter(
    reason => counts[reason.value] || reason.value === value,
  );
  if (reasons.length === 0) {
    return null;
  }
  return (
    <div className="attention-filter" role="group" aria-label="Reason">
      {reasons.map(reason => (
        <button
          key={reason.value}
          type="button"
          className={`card attention-tile tone-${reason.tone}`}
          aria-pressed={reason.value === value}
          onClick={() =>
            onChange(reason.value === value ? undefined : reason.value)
          }
        >
          <span className="attention-tile__count">
            {counts[reason.value] ?? 0}
            <Icon path={reason.icon} />
          </span>
          {reason.label}
        </button>
      ))}
    </div>
  );
}
