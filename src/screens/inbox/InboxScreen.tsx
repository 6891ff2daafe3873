import moment from 'moment';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type ListRenderItemInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { MessageState } from '../../components/MessageState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useMarkRead, useNotifications } from '../../hooks/useNotifications';
import { usePagedItems } from '../../hooks/usePagedItems';
import { useRelativeDay } from '../../hooks/useRelativeDay';
import { spacing } from '../../theme/tokens';
import type { InboxNotification } from '../../types/api';
import { toPhoneIsoTime } from '../../utils/time';
import { InboxRow } from './InboxRow';

/** Compares calendar days in the phone's zone. */
function isSameDay(
  notification: InboxNotification,
  neighbor: InboxNotification | undefined,
): boolean {
  return (
    neighbor !== undefined &&
    moment(notification.createdAt).isSame(neighbor.createdAt, 'day')
  );
}

function DayHeading({ isoTime }: { isoTime: string }) {
  return (
    <AppText
      variant="label"
      color="textSecondary"
      role="heading"
      style={styles.day}
    >
      {useRelativeDay(toPhoneIsoTime(isoTime))}
    </AppText>
  );
}

export function InboxScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const query = useNotifications();
  const notifications = usePagedItems(query);
  const markRead = useMarkRead();
  const isLoaded = notifications !== undefined;

  // Marking on exit keeps the unread dots visible while the list is open.
  useEffect(
    () => (isLoaded ? () => markRead() : undefined),
    [isLoaded, markRead],
  );

  function renderItem({ item, index }: ListRenderItemInfo<InboxNotification>) {
    const isFirstOfDay = !isSameDay(item, notifications?.[index - 1]);
    return (
      <>
        {isFirstOfDay && <DayHeading isoTime={item.createdAt} />}
        <InboxRow
          notification={item}
          isFirstOfDay={isFirstOfDay}
          isLastOfDay={!isSameDay(item, notifications?.[index + 1])}
        />
      </>
    );
  }

  return (
    <Screen title={t('inbox.title')} updatedAtMs={query.dataUpdatedAt}>
      <PagedList
        testID="inbox-list"
        query={query}
        getKey={notification => notification.id}
        renderItem={renderItem}
        hasJoinedRows
        bottomInset={insets.bottom}
        emptyState={
          <MessageState
            icon="bell-outline"
            title={t('inbox.emptyTitle')}
            message={t('inbox.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  day: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
});
