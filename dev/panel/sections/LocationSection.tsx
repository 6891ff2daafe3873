import { useStore } from 'zustand';

import type { LocationPermission } from '../../../src/platform/location';
import { SegmentedField, SelectField, SwitchField } from '../fields';
import { Section } from '../Section';
import type { ControlsProps } from '../Section';

const PERMISSIONS: [LocationPermission, string][] = [
  ['always', 'Always'],
  ['whileUsing', 'While using the app'],
  ['approximate', 'Approximate only'],
  ['denied', 'Denied'],
  ['undetermined', 'Not asked yet'],
];

const ACCURACIES_M: [number, string][] = [
  [8, 'Good, 8 m'],
  [250, 'Weak, 250 m'],
];

export function LocationSection({ controls: { device } }: ControlsProps) {
  const state = useStore(device);
  const { lat, lng } = state.position;
  return (
    <Section
      title="Location"
      icon="crosshairs-gps"
      summary={`${lat.toFixed(4)}, ${lng.toFixed(4)}`}
    >
      <SelectField
        label="Permission"
        options={PERMISSIONS}
        value={state.locationPermission}
        onChange={locationPermission => device.setState({ locationPermission })}
      />
      <SegmentedField
        label="Signal"
        options={ACCURACIES_M}
        value={state.locationAccuracyM}
        onChange={locationAccuracyM => device.setState({ locationAccuracyM })}
      />
      <SwitchField
        label="Location services"
        isOn={state.isLocationServiceEnabled}
        onChange={isLocationServiceEnabled =>
          device.setState({ isLocationServiceEnabled })
        }
      />
    </Section>
  );
}
