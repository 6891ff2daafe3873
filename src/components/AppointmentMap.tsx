import { useTranslation } from 'react-i18next';

import { useServices } from '../hooks/useServices';
import type { RouteMapProps } from '../platform/map';
import { useTheme } from '../theme/theme';

type AppointmentMapProps = Omit<
  RouteMapProps,
  'colors' | 'isDark' | 'accessibilityLabel'
>;

/** The platform's map in the current theme. It fills its parent. */
export function AppointmentMap(props: AppointmentMapProps) {
  const { t } = useTranslation();
  const { RouteMap } = useServices().adapters;
  return (
    <RouteMap
      {...props}
      {...useTheme()}
      accessibilityLabel={t('appointment.routeMap')}
    />
  );
}
