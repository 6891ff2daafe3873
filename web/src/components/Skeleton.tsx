import './Skeleton.css';

export function Skeleton({ rowCount = 8 }: { rowCount?: number }) {
  return (
    <div role="status" aria-label="Loading">
      {Array.from({ length: rowCount }, (_, index) => (
        <div key={index} className="skeleton-row">
          <span />
          <span />
          <span />
          <span />
        </div>
      ))}
    </div>
  );
}
