import { useStore } from 'zustand';

import { SwitchField } from '../fields';
import { Section } from '../Section';
import type { ControlsProps } from '../Section';

export function PhoneSection({
  controls: { device },
  onRestart,
}: ControlsProps & { onRestart(): void }) {
  const state = useStore(device);
  return (
    <Section
      title="Phone"
      icon="cellphone"
      summary={state.isScreenKeptAwake ? 'Screen kept awake' : undefined}
    >
      <SwitchField
        label="Airplane mode"
        isOn={!state.isOnline}
        onChange={isOn => device.setState({ isOnline: !isOn })}
      />
      <SwitchField
        label="Screen locked"
        isOn={!state.isInForeground}
        onChange={isOn => device.setState({ isInForeground: !isOn })}
      />
      <SwitchField
        label="Allow notifications"
        isOn={state.areNotificationsAllowed}
        onChange={areNotificationsAllowed =>
          device.setState({ areNotificationsAllowed })
        }
      />
      <div className="field">
        End the app and open it again
        <button onClick={onRestart}>Restart</button>
      </div>
    </Section>
  );
}
