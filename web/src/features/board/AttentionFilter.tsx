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

/** Shows every reason, so that a live update never moves a tile under the pointer. */
export function AttentionFilter({
  counts,
  value,
  onChange,
}: AttentionFilterProps) {
  return (
    <div className="attention-filter" role="group" aria-label="Reason">
      {ATTENTION_OPTIONS.map(reason => (
        <button
          key={reason.value}
          type="button"
          className={`card attention-tile tone-${reason.tone}`}
          disabled={!counts[reason.value] && reason.value !== value}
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
