import { CameraView } from './CameraView';
import { clipboard } from './clipboard';
import { DatePicker } from './DatePicker';
import { documentScanner } from './documentScanner';
import { files } from './files';
import { imagePicker } from './imagePicker';
import { images } from './images';
import { keychain } from './keychain';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { pdf } from './pdf';
import { permissions } from './permissions';
import { createPlayer } from './player';
import { createRecorder } from './recorder';
import { roomScanner } from './roomScanner';
import { settings } from './settings';
import { share } from './share';
import { sqlite } from './sqlite';
import { WebView } from './WebView';

/**
 * Call once, while the bundle loads: a notification tap may arrive before any component mounts.
 *
 * @returns {import('./types').Device}
 */
export function createDevice() {
  return {
    network: createNetwork(),
    lifecycle,
    keychain,
    settings,
    sqlite,
    files,
    images,
    imagePicker,
    documentScanner,
    roomScanner,
    recorder: createRecorder(),
    player: createPlayer(),
    pdf,
    share,
    clipboard,
    links,
    notifications: createNotifications(),
    permissions,
    CameraView,
    WebView,
    DatePicker,
  };
}
