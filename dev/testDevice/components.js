import { useEffect, useImperativeHandle } from 'react';
import { TextInput, View } from 'react-native';

export function createCameraView(takePhoto) {
  return function CameraView({ ref, onReady }) {
    useImperativeHandle(ref, () => ({ takePhoto }));
    useEffect(() => {
      onReady();
    }, [onReady]);
    return <View />;
  };
}

/** A test finds it by label, reads `props.source`, and fires `load` or `error` on it. */
export function WebView(props) {
  return <View {...props} />;
}

/** A test finds it by label and picks a date with `fireEvent.changeText`. */
export function DatePicker({ accessibilityLabel, value, onChange }) {
  return (
    <TextInput
      accessibilityLabel={accessibilityLabel}
      value={value}
      onChangeText={onChange}
    />
  );
}
