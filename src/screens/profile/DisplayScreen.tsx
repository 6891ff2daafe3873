import { useTranslation } from 'react-i18next';

import { RadioGroup } from '../../components/RadioGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useServices, useSettings } from '../../hooks/useServices';

export function DisplayScreen() {
  const { t } = useTranslation();
  const settings = useSettings();
  const store = useServices().stores.settings;
  return (
    <Screen title={t('display.title')}>
      <ScrollBody>
        <RadioGroup
          title={t('display.theme')}
          values={['system', 'light', 'dark']}
          selectedValue={settings.theme}
          getLabel={theme => t(`display.themes.${theme}`)}
          onSelect={theme => store.setState({ theme })}
        />
        <RadioGroup
          title={t('display.language')}
          values={['system', 'en', 'es']}
          selectedValue={settings.language}
          getLabel={language => t(`display.languages.${language}`)}
          onSelect={language => store.setState({ language })}
        />
        <RadioGroup
          title={t('display.distance')}
          values={['km', 'mi']}
          selectedValue={settings.distanceUnit}
          getLabel={unit => t(`display.units.${unit}`)}
          onSelect={distanceUnit => store.setState({ distanceUnit })}
        />
      </ScrollBody>
    </Screen>
  );
}
