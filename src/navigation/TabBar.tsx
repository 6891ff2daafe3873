import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { createStylesHook } from '../theme/theme';
import { FIXED_FONT_SCALE, touchTarget } from '../theme/tokens';
import { isKeyOf } from '../utils/isKeyOf';
import type { TabParams } from './routes';
import { TripBar } from './TripBar';

const ICONS: Record<keyof TabParams, { selected: IconName; idle: IconName }> = {
  Offers: { selected: 'tag', idle: 'tag-outline' },
  Assignments: { selected: 'calendar-check', idle: 'calendar-check-outline' },
  Invoices: { selected: 'file-document', idle: 'file-document-outline' },
  Profile: { selected: 'account-circle', idle: 'account-circle-outline' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  function selectTab(key: string, name: string) {
    // Lists listen for this event to scroll to the top.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name, undefined, { merge: true });
  }

  return (
    <View>
      <TripBar />
      <View
        role="tablist"
        style={[styles.bar, { paddingBottom: insets.bottom }]}
      >
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'textSecondary';
          return (
            isKeyOf(ICONS, name) && (
              <Touchable
                key={key}
                role="tab"
                aria-selected={isSelected}
                onPress={() => selectTab(key, name)}
                style={styles.tab}
              >
                <Icon
                  name={ICONS[name][isSelected ? 'selected' : 'idle']}
                  size={26}
                  color={color}
                />
                <AppText
                  variant="tab"
                  color={color}
                  numberOfLines={1}
                  maxFontSizeMultiplier={FIXED_FONT_SCALE}
                >
                  {t(`tabs.${name}`)}
                </AppText>
              </Touchable>
            )
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: touchTarget.field,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 6,
  },
}));
