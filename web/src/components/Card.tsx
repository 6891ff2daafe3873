import { useId, type ReactNode } from 'react';
import './Card.css';

interface CardProps {
  title: string;
  actions?: ReactNode;
  /** Lets a table or a map reach the card's edges. */
  isFlush?: boolean;
  children: ReactNode;
}

export function Card({ title, actions, isFlush, children }: CardProps) {
  const titleId = useId();
  return (
    <section className="card" aria-labelledby={titleId}>
      <div className="card__header">
        <h2 id={titleId}>{title}</h2>
        {actions && <div className="row">{actions}</div>}
      </div>
      <div className={isFlush ? 'card__flush-body' : 'card__body stack'}>
        {children}
      </div>
    </section>
  );
}
