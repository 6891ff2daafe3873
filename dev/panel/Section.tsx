import type { ReactNode } from 'react';

import type { PreviewControls } from '../controls/createControls';
import { Icon } from '../Icon';
import type { IconName } from '../Icon';

export interface ControlsProps {
  controls: PreviewControls;
}

interface SectionProps {
  title: string;
  icon: IconName;
  /** Short text at the right of the title. */
  summary?: string;
  isPending?: boolean;
  error?: Error | null;
  children: ReactNode;
}

/** A card of controls, which are disabled while `isPending`. */
export function Section({
  title,
  icon,
  summary,
  isPending,
  error,
  children,
}: SectionProps) {
  return (
    <section className="card" aria-label={title} aria-busy={isPending}>
      <h2>
        <Icon name={icon} />
        {title}
        <small>{isPending ? 'Working…' : summary}</small>
      </h2>
      <fieldset disabled={isPending}>{children}</fieldset>
      {error && (
        <p className="error" role="alert">
          {error.message}
        </p>
      )}
    </section>
  );
}
