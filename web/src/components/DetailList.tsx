import type { ReactNode } from 'react';
import './DetailList.css';

/** Label and value rows. A row without a value is omitted. */
export function DetailList({
  details,
}: {
  details: Record<string, ReactNode>;
}) {
  return (
    <dl className="detail-list">
      {Object.entries(details)
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <div key={label}>
            <dt>{label}</dt>
            <dd className="user-text">{value}</dd>
          </div>
        ))}
    </dl>
  );
}
