import { useEffect, useRef, type ReactNode } from 'react';
import { Button } from './Button';
import { DataTable, type DataTableProps } from './DataTable';
import { QueryState, type QueryLike } from './QueryState';

interface PagedTableProps<Row> extends Omit<DataTableProps<Row>, 'rows'> {
  query: QueryLike<Row[]> & {
    hasNextPage?: boolean;
    isFetchingNextPage?: boolean;
    fetchNextPage?: () => unknown;
  };
  emptyState: ReactNode;
}

/** Loads the next page as it nears the viewport, and on a click if that failed. */
function NextPageButton({
  isPending,
  onClick,
}: {
  isPending?: boolean;
  onClick: () => void;
}) {
  const buttonRef = useRef<HTMLButtonElement>(null);
  useEffect(() => {
    const observer = new IntersectionObserver(
      ([entry]) => entry?.isIntersecting && buttonRef.current?.click(),
      { rootMargin: '400px' },
    );
    if (buttonRef.current) {
      observer.observe(buttonRef.current);
    }
    return () => observer.disconnect();
  }, []);
  return (
    <div className="table__footer">
      <Button
        ref={buttonRef}
        variant="quiet"
        isPending={isPending}
        onClick={onClick}
      >
        Show more
      </Button>
    </div>
  );
}

/** A list page's table, with its loading, error and empty states and further pages. */
export function PagedTable<Row extends { id: string | number }>({
  query,
  emptyState,
  ...tableProps
}: PagedTableProps<Row>) {
  return (
    <div className="card card--list">
      <QueryState query={query}>
        {rows =>
          rows.length === 0 ? (
            emptyState
          ) : (
            <DataTable rows={rows} {...tableProps} />
          )
        }
      </QueryState>
      {query.hasNextPage && (
        <NextPageButton
          isPending={query.isFetchingNextPage}
          onClick={() => query.fetchNextPage?.()}
          key={query.data?.length}
        />
      )}
    </div>
  );
}
