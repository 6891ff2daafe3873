import type { ReactNode } from 'react';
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
        <div className="table__footer">
          <Button
            variant="quiet"
            isPending={query.isFetchingNextPage}
            onClick={() => query.fetchNextPage?.()}
          >
            Show more
          </Button>
        </div>
      )}
    </div>
  );
}
