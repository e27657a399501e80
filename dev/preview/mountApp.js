import { createRoot } from 'react-dom/client';

import App from '../../src/App';
import { FontScaleProvider } from './FontScaleProvider';

export function mountApp(device, controls) {
  createRoot(document.getElementById('root')).render(
    <FontScaleProvider controls={controls}>
      <App device={device} apiUrl={window.location.origin} />
    </FontScaleProvider>,
  );
}
