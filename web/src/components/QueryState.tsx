import {
  mdiCloudAlertOutline,
  mdiFileSearchOutline,
  mdiRefresh,
} from '@mdi/js';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { ApiError, describeError } from '../api/errors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Page } from './Page';
import { Skeleton } from './Skeleton';

export type QueryLike<Data> = Pick<
  UseQueryResult<Data>,
  'error' | 'errorUpdateCount' | 'isFetching'
> & {
  data: Data | undefined;
  refetch: () => unknown;
};

interface QueryStateProps<Data> {
  query: QueryLike<Data>;
  children: (data: Data) => ReactNode;
}

function QueryFallback({ query }: { query: QueryLike<unknown> }) {
  // A refetch clears `query.error`. Keeping it stops the skeleton from flashing in between.
  const [error, setError] = useState(query.error);
  if (query.error && query.error !== error) {
    setError(query.error);
  }

  if (query.errorUpdateCount === 0 || !error) {
    return <Skeleton />;
  }
  if (error instanceof ApiError && [404, 422].includes(error.status)) {
    return (
      <EmptyState
        icon={mdiFileSearchOutline}
        tone="neutral"
        title="Not found"
        message="Check the link. This record may have been removed, or belong to another company."
      />
    );
  }
  return (
    <EmptyState
      icon={mdiCloudAlertOutline}
      tone="danger"
      title="This didn’t load"
      message={describeError(error)}
      action={
        <Button
          icon={mdiRefresh}
          isPending={query.isFetching}
          onClick={() => query.refetch()}
        >
          Try again
        </Button>
      }
    />
  );
}

/** Shows a skeleton or the error until `query` has data. Data outlives a failed refetch. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>) {
  return query.data === undefined ? (
    <QueryFallback query={query} />
  ) : (
    children(query.data)
  );
}

/** `QueryState` for a page whose heading also depends on the data. */
export function QueryPage<Data>({
  query,
  title,
  parentPath,
  children,
}: QueryStateProps<Data> & { title: string; parentPath: string }) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <Page title={title} parentPath={parentPath}>
      <div className="card">
        <QueryFallback query={query} />
      </div>
    </Page>
  );
}
