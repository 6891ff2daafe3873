import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { useLocationActions } from '../../hooks/useLocationActions';
import { useTripState } from '../../hooks/useServices';
import { getLocationProblem } from '../../stores/tripStore';

/** Says what stops or limits tracking during a trip, with the action that resolves it. */
export function LocationNotice() {
  const { t } = useTranslation();
  const actions = useLocationActions();
  const access = useTripState(state => state.access);
  const problem = access && getLocationProblem(access);

  if (problem) {
    return (
      <Notice
        tone="danger"
        icon="map-marker-off"
        title={t(`location.${problem}.title`)}
        message={t(`location.${problem}.message`)}
        action={
          problem === 'undetermined'
            ? { label: t('location.continue'), onPress: actions.requestAccess }
            : {
                label: t('common.openSettings'),
                onPress: actions.openSettings,
              }
        }
      />
    );
  }
  if (access?.permission === 'whileUsing') {
    return (
      <Notice
        tone="warning"
        message={t('location.whileUsing')}
        action={{
          label: t('location.allowAlways'),
          onPress: actions.requestBackgroundAccess,
        }}
      />
    );
  }
  return null;
}
