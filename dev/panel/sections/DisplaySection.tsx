import { useStore } from 'zustand';

import { SegmentedField } from '../fields';
import type { Display } from '../PhoneFrame';
import { Section } from '../Section';
import type { ControlsProps } from '../Section';

const TEXT_SCALES = [1, 1.25, 1.5, 1.75, 2];
const WIDTHS: Display['width'][] = [320, 390, 430];
const COLOR_SCHEMES: [Display['colorScheme'], string][] = [
  ['light dark', 'Browser'],
  ['light', 'Light'],
  ['dark', 'Dark'],
];

interface DisplaySectionProps extends ControlsProps {
  display: Display;
  onChange(display: Display): void;
}

export function DisplaySection({
  controls: { device },
  display,
  onChange,
}: DisplaySectionProps) {
  return (
    <Section title="Display" icon="format-size">
      <SegmentedField
        label="Text size"
        options={TEXT_SCALES.map(scale => [scale, `${scale * 100}%`])}
        value={useStore(device, state => state.textScale)}
        onChange={textScale => device.setState({ textScale })}
      />
      <SegmentedField
        label="Appearance"
        options={COLOR_SCHEMES}
        value={display.colorScheme}
        onChange={colorScheme => onChange({ ...display, colorScheme })}
      />
      <SegmentedField
        label="Width"
        options={WIDTHS.map(width => [width, `${width} pt`])}
        value={display.width}
        onChange={width => onChange({ ...display, width })}
      />
    </Section>
  );
}
