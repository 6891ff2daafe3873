import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ListCard } from '../../components/Card';
import { MessageState } from '../../components/MessageState';
import { NotificationRow } from '../../components/NotificationRow';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useClockValue } from '../../hooks/useClockValue';
import { useMarkRead, useNotifications } from '../../hooks/useNotifications';
import { formatAge } from '../../i18n/quantityFormats';
import { useOpenNotification } from '../../navigation/useOpenNotification';
import { createStylesHook } from '../../theme/theme';
import { radius } from '../../theme/tokens';
import type { InboxNotification } from '../../types/api';

function InboxItem({ notification }: { notification: InboxNotification }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const openNotification = useOpenNotification();
  const age = useClockValue(nowMs =>
    formatAge(t, nowMs - Date.parse(notification.createdAt)),
  );
  return (
    <ListCard
      testID={`notification-${notification.id}`}
      onPress={() => openNotification(notification)}
    >
      <NotificationRow
        notification={notification}
        footnote={age}
        trailing={
          notification.readAt === null && (
            <View
              role="img"
              aria-label={t('inbox.unread')}
              style={styles.dot}
            />
          )
        }
      />
    </ListCard>
  );
}

export function InboxScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const query = useNotifications();
  const markRead = useMarkRead();
  const isLoaded = query.data !== undefined;

  // Marking on exit keeps the unread dots visible while the list is open.
  useEffect(
    () => (isLoaded ? () => markRead() : undefined),
    [isLoaded, markRead],
  );

  return (
    <Screen title={t('inbox.title')} updatedAtMs={query.dataUpdatedAt}>
      <PagedList
        testID="inbox-list"
        query={query}
        getKey={notification => notification.id}
        renderItem={({ item }) => <InboxItem notification={item} />}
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

const useStyles = createStylesHook(colors => ({
  dot: {
    width: 10,
    height: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
