import { mdiChevronLeft } from '@mdi/js';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { useDocumentTitle } from '../hooks/useDocumentTitle';
import { IconButton } from './Button';
import './Page.css';

/** Returns to the previous view with its filters, or to `fallbackPath` on a direct visit. */
function BackButton({ fallbackPath }: { fallbackPath: string }) {
  const navigate = useNavigate();
  // The router numbers its history entries from 0, and a replaced entry keeps its number.
  const isFirstEntry = !window.history.state?.idx;
  return (
    <IconButton
      icon={mdiChevronLeft}
      label="Back"
      variant="secondary"
      onClick={() => (isFirstEntry ? navigate(fallbackPath) : navigate(-1))}
    />
  );
}

interface PageProps {
  title: string;
  /** Replaces `title` in the tab and browser history, which must hold no patient name. */
  documentTitle?: string;
  subtitle?: ReactNode;
  badge?: ReactNode;
  actions?: ReactNode;
  parentPath?: string;
  children: ReactNode;
}

export function Page({
  title,
  documentTitle,
  subtitle,
  badge,
  actions,
  parentPath,
  children,
}: PageProps) {
  useDocumentTitle(documentTitle ?? title);
  return (
    <div className="page stack">
      <header className="page__header">
        {parentPath && <BackButton fallbackPath={parentPath} />}
        <div className="page__heading">
          <div className="row">
            <h1>{title}</h1>
            {badge}
          </div>
          {subtitle && <p className="secondary">{subtitle}</p>}
        </div>
        {actions && <div className="row">{actions}</div>}
      </header>
      {children}
    </div>
  );
}
