import type { ReactNode } from 'react';
import { useDocumentTitle } from '../hooks/useDocumentTitle';
import { Logo } from './Logo';
import './PublicLayout.css';

interface PublicLayoutProps {
  title: string;
  subtitle?: string;
  isWide?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** The logo over one card, for the pages that need no staff session. */
export function PublicLayout({
  title,
  subtitle,
  isWide,
  footer,
  children,
}: PublicLayoutProps) {
  useDocumentTitle(title);
  return (
    <main className={`public-layout ${isWide ? 'public-layout--wide' : ''}`}>
      <header className="public-layout__header">
        <Logo size={56} />
        <h1>{title}</h1>
        {subtitle && <p className="secondary">{subtitle}</p>}
      </header>
      <div className="card public-layout__card stack">{children}</div>
      {footer && <p className="public-layout__footer caption">{footer}</p>}
    </main>
  );
}
