import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Touchable } from '../../components/Touchable';
import type { ThemeSetting } from '../../stores/settingsStore';
import { createStylesHook } from '../../theme/theme';
import { COMPACT_FONT_SCALE, radius, spacing } from '../../theme/tokens';
import { RadioMark } from './RadioMark';
import { ThemeThumbnail } from './ThemeThumbnail';

const THEMES: ThemeSetting[] = ['system', 'light', 'dark'];

interface ThemePickerProps {
  selectedTheme: ThemeSetting;
  onSelect(theme: ThemeSetting): void;
}

export function ThemePicker({ selectedTheme, onSelect }: ThemePickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card title={t('display.theme')}>
      <View
        role="radiogroup"
        aria-label={t('display.theme')}
        style={styles.options}
      >
        {THEMES.map(theme => {
          const isSelected = theme === selectedTheme;
          return (
            <Touchable
              key={theme}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(theme)}
              style={styles.option}
            >
              <View style={[styles.frame, isSelected && styles.selected]}>
                <ThemeThumbnail theme={theme} />
              </View>
              <AppText
                variant="detail"
                isCentered
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {t(`display.themes.${theme}`)}
              </AppText>
              <RadioMark isSelected={isSelected} />
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  options: { flexDirection: 'row', gap: spacing.md },
  option: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  frame: {
    alignSelf: 'stretch',
    height: 104,
    overflow: 'hidden',
    borderWidth: 2,
    borderRadius: radius.control,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.primary },
}));
