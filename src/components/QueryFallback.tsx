import { useTranslation } from 'react-i18next';

import { useErrorText } from '../hooks/useErrorText';
import { Button } from './Button';
import { MessageState } from './MessageState';
import { Skeleton } from './Skeleton';

interface QueryStatus {
  error: Error | null;
  isFetching: boolean;
  isPaused: boolean;
  refetch(): Promise<unknown>;
}

interface QueryFallbackProps {
  query: QueryStatus;
  skeletonCardCount?: number;
}

/** What a screen shows while its query has no data: offline, an error or a skeleton. */
export function QueryFallback({
  query,
  skeletonCardCount = 3,
}: QueryFallbackProps) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  if (query.isPaused) {
    return (
      <MessageState
        icon="cloud-off-outline"
        tone="warning"
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
      />
    );
  }
  if (query.error && !query.isFetching) {
    return (
      <MessageState
        icon="alert-circle-outline"
        tone="danger"
        title={t('common.loadFailed')}
        message={getErrorText(query.error)}
      >
        <Button
          variant="secondary"
          icon="refresh"
          label={t('common.retry')}
          onPress={query.refetch}
        />
      </MessageState>
    );
  }
  return <Skeleton cardCount={skeletonCardCount} />;
}
