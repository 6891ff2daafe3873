import { mdiMapMarkerPath } from '@mdi/js';
import { Icon } from './Icon';
import './Logo.css';

export function Logo({ size }: { size: number }) {
  return (
    <span className="logo" style={{ width: size, height: size }}>
      <Icon path={mdiMapMarkerPath} size={size * 0.6} />
    </span>
  );
}
