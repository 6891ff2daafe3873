import moment from 'moment';
import { useStore } from 'zustand';

import { useDeviceTime } from '../../device/useDeviceTime';
import { Section } from '../Section';
import type { ControlsProps } from '../Section';
import { useAction } from '../useAction';

const ADVANCES: [minutes: number, label: string][] = [
  [1, '+1 min'],
  [3, '+3 min'],
  [15, '+15 min'],
  [25, '+25 min'],
  [60, '+1 h'],
  [1440, '+1 day'],
];

/** Driving also moves the clock, so the two share a section and never overlap. */
export function ClockSection({ controls }: ControlsProps) {
  const time = useDeviceTime(
    useStore(controls.device, state => state.clockOffsetMs),
  );
  const { runAction, ...status } = useAction();
  return (
    <Section
      title="Driving and clock"
      icon="clock-fast"
      summary={moment(time).format('ddd h:mm:ss A')}
      {...status}
    >
      <div className="buttons">
        <button onClick={() => runAction(() => controls.drive(200))}>
          Drive 200 m
        </button>
        <button
          onClick={() => runAction(() => controls.driveTo('pickup', true))}
        >
          To pickup
        </button>
        <button
          onClick={() => runAction(() => controls.driveTo('destination', true))}
        >
          To destination
        </button>
      </div>
      <div className="buttons" role="group" aria-label="Advance clock">
        {ADVANCES.map(([minutes, label]) => (
          <button
            key={label}
            onClick={() => runAction(() => controls.advanceClock(minutes * 60))}
          >
            {label}
          </button>
        ))}
      </div>
      <p className="hint">
        Both clocks move together, and fixes keep arriving.
      </p>
    </Section>
  );
}
