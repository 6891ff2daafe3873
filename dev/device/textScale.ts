import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';
import type { TextProps, TextStyle } from 'react-native';
import { useStore } from 'zustand';

import { subscribeToKey } from './deviceStore';
import type { DeviceStore } from './deviceStore';

type RenderText = (props: TextProps, ref: unknown) => ReactNode;

function getScaledStyle(props: TextProps, textScale: number): TextStyle {
  if (props.allowFontScaling === false) {
    return {};
  }
  const scale = Math.min(textScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  return {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
}

/** Wraps the render function of a `forwardRef` text component. */
function scaleComponent(component: object, device: DeviceStore): void {
  const render: RenderText = Reflect.get(component, 'render');
  const ScaledText: RenderText = (props, ref) => {
    const textScale = useStore(device, state => state.textScale);
    const style = [props.style, getScaledStyle(props, textScale)];
    return render(textScale === 1 ? props : { ...props, style }, ref);
  };
  Reflect.set(component, 'render', ScaledText);
}

/**
 * Applies the device's `textScale` as a phone does: to text, honoring
 * `allowFontScaling` and `maxFontSizeMultiplier`, and to `fontScale`.
 * react-native-web has no such setting.
 */
export function installTextScale(device: DeviceStore): void {
  scaleComponent(Text, device);
  scaleComponent(TextInput, device);

  const applyFontScale = () => {
    Dimensions.get('window').fontScale = device.getState().textScale;
  };
  applyFontScale();
  // Each resize resets `fontScale`. This listener runs before the app's.
  Dimensions.addEventListener('change', applyFontScale);
  subscribeToKey(device, 'textScale', () => {
    window.visualViewport?.dispatchEvent(new Event('resize'));
  });
}
