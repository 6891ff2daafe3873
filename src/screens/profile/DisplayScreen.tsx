import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useServices, useSettings } from '../../hooks/useServices';
import { resolveLanguage } from '../../i18n/createI18n';
import { formatDistance } from '../../i18n/quantityFormats';
import { RadioGroup } from './RadioGroup';
import { ThemePicker } from './ThemePicker';

const SAMPLE_DISTANCE_KM = 12;

export function DisplayScreen() {
  const { t } = useTranslation();
  const settings = useSettings();
  const { adapters, stores } = useServices();
  const phoneLanguage = resolveLanguage('system', adapters.deviceLocale);
  return (
    <Screen title={t('display.title')}>
      <ScrollBody>
        <ThemePicker
          selectedTheme={settings.theme}
          onSelect={theme => stores.settings.setState({ theme })}
        />
        <RadioGroup
          title={t('display.language')}
          values={['system', 'en', 'es']}
          selectedValue={settings.language}
          getLabel={language => t(`display.languages.${language}`)}
          getDetail={language =>
            language === 'system' ? t(`languages.${phoneLanguage}`) : undefined
          }
          onSelect={language => stores.settings.setState({ language })}
        />
        <RadioGroup
          title={t('display.distance')}
          values={['km', 'mi']}
          selectedValue={settings.distanceUnit}
          getLabel={unit => t(`display.units.${unit}`)}
          getDetail={unit => formatDistance(SAMPLE_DISTANCE_KM, unit)}
          onSelect={distanceUnit => stores.settings.setState({ distanceUnit })}
        />
      </ScrollBody>
    </Screen>
  );
}
