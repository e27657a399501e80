// A browser has no system text size, and react-native-web fixes `fontScale` at 1. This module
// applies the simulated phone's scale as React Native does: to Dimensions, Text and TextInput.
import {
  createContext,
  useContext,
  useLayoutEffect,
  useSyncExternalStore,
} from 'react';
import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';

const FontScaleContext = createContext(1);

function scaleProps(props, fontScale) {
  if (fontScale === 1 || props.allowFontScaling === false) {
    return props;
  }
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style);
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

for (const component of [Text, TextInput]) {
  const { render } = component;
  component.render = function ScaledText(props, ref) {
    return render(scaleProps(props, useContext(FontScaleContext)), ref);
  };
}

let windowFontScale = 1;

// Subscribed before any component, so each of them reads the corrected dimensions.
Dimensions.addEventListener('change', dimensions => {
  dimensions.window.fontScale = windowFontScale;
});

/** Renders `children` at the text size that `controls.setFontScale` chose. */
export function FontScaleProvider({ controls, children }) {
  const fontScale = useSyncExternalStore(
    controls.subscribe,
    () => controls.getState().fontScale,
  );
  useLayoutEffect(() => {
    windowFontScale = fontScale;
    window.visualViewport.dispatchEvent(new Event('resize'));
  }, [fontScale]);
  return <FontScaleContext value={fontScale}>{children}</FontScaleContext>;
}
