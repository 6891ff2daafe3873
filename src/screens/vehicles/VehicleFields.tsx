import { type RefObject, useRef } from 'react';
import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import type { TextInput, TextInputProps } from 'react-native';

import { MOBILITY_ICONS } from '../../components/appearances';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { TextField } from '../../components/TextField';
import { ToggleRow } from '../../components/ToggleRow';

interface AccessToggleProps {
  name: 'wheelchairAccessible' | 'stretcherCapable';
  icon: IconName;
}

function AccessToggle({ name, icon }: AccessToggleProps) {
  const { t } = useTranslation();
  const { input } = useField<boolean>(name);
  return (
    <ToggleRow
      icon={icon}
      title={t(`vehicle.${name}`)}
      isOn={input.value}
      onChange={input.onChange}
    />
  );
}

function getChainedProps(next: RefObject<TextInput | null>): TextInputProps {
  return {
    autoCapitalize: 'words',
    autoComplete: 'off',
    autoCorrect: false,
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => next.current?.focus(),
  };
}

export function VehicleFields() {
  const { t } = useTranslation();
  const modelRef = useRef<TextInput>(null);
  const colorRef = useRef<TextInput>(null);
  const plateRef = useRef<TextInput>(null);
  const capacityRef = useRef<TextInput>(null);
  return (
    <>
      <Card>
        <TextField
          name="make"
          label={t('vehicle.make')}
          {...getChainedProps(modelRef)}
        />
        <TextField
          ref={modelRef}
          name="model"
          label={t('vehicle.model')}
          {...getChainedProps(colorRef)}
        />
        <TextField
          ref={colorRef}
          name="color"
          label={t('vehicle.color')}
          {...getChainedProps(plateRef)}
        />
        <TextField
          ref={plateRef}
          name="plate"
          label={t('vehicle.plate')}
          {...getChainedProps(capacityRef)}
          autoCapitalize="characters"
        />
        <TextField
          ref={capacityRef}
          name="capacity"
          label={t('vehicle.capacity')}
          inputMode="numeric"
          enterKeyHint="done"
        />
      </Card>
      <Card hasRows>
        <AccessToggle
          name="wheelchairAccessible"
          icon={MOBILITY_ICONS.wheelchair}
        />
        <AccessToggle name="stretcherCapable" icon={MOBILITY_ICONS.stretcher} />
      </Card>
    </>
  );
}
