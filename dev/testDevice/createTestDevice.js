import { createCameraView, DatePicker, WebView } from './components';
import { createHeadlessDevice } from './createHeadlessDevice';

/** As `createHeadlessDevice`, with the components that screens render. */
export function createTestDevice(transport) {
  const { device, controls } = createHeadlessDevice(transport);
  const CameraView = createCameraView(device.imagePicker.takePhoto);
  return { device: { ...device, CameraView, WebView, DatePicker }, controls };
}
