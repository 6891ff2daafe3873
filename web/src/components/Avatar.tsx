import './Avatar.css';

export function Avatar({ name }: { name: string }) {
  const initials = name
    .split(/\s+/, 2)
    .map(word => [...word][0])
    .join('');
  return (
    <span className="avatar" aria-hidden="true">
      {initials}
    </span>
  );
}
