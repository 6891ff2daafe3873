import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { QueryFallback } from './QueryFallback';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';

interface QueryScreenProps<Data> {
  title: string;
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** A stack screen that renders `children` once its query has data. */
export function QueryScreen<Data>({
  title,
  query,
  children,
}: QueryScreenProps<Data>) {
  return (
    <Screen title={title} updatedAtMs={query.dataUpdatedAt}>
      {query.data === undefined ? (
        <ScrollBody>
          <QueryFallback query={query} />
        </ScrollBody>
      ) : (
        children(query.data)
      )}
    </Screen>
  );
}
