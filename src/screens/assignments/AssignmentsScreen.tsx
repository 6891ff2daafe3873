import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { MessageState } from '../../components/MessageState';
import { PagedList } from '../../components/PagedList';
import { PageHeading } from '../../components/PageHeading';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { useAssignments } from '../../hooks/useAssignments';
import type { AssignmentSegment } from '../../types/api';
import { AssignmentCard } from './AssignmentCard';

const SEGMENTS: AssignmentSegment[] = ['upcoming', 'today', 'past'];

const EMPTY_ICONS: Record<AssignmentSegment, IconName> = {
  upcoming: 'calendar-blank-outline',
  today: 'coffee-outline',
  past: 'history',
};

export function AssignmentsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [segment, setSegment] = useState<AssignmentSegment>('upcoming');
  const query = useAssignments(segment);

  return (
    <Screen updatedAtMs={query.dataUpdatedAt}>
      <PageHeading
        title={t('tabs.Assignments')}
        subtitle={t('assignments.subtitle')}
      />
      <Segments
        values={SEGMENTS}
        selectedValue={segment}
        getLabel={value => t(`assignments.segments.${value}`)}
        onSelect={setSegment}
      />
      <PagedList
        key={segment}
        testID="assignments-list"
        query={query}
        getKey={assignment => assignment.id}
        renderItem={({ item }) => <AssignmentCard assignment={item} />}
        emptyState={
          <MessageState
            icon={EMPTY_ICONS[segment]}
            title={t(`assignments.empty.${segment}.title`)}
            message={t(`assignments.empty.${segment}.message`)}
          >
            {segment === 'upcoming' && (
              <Button
                variant="secondary"
                label={t('assignments.browseOffers')}
                onPress={() =>
                  navigation.navigate('Tabs', {
                    screen: 'Offers',
                    params: { segment: 'open' },
                  })
                }
              />
            )}
          </MessageState>
        }
      />
    </Screen>
  );
}
