import { createRoot } from 'react-dom/client';

import App from '../../src/App';

export function mountApp(device) {
  createRoot(document.getElementById('root')).render(
    <App device={device} apiUrl={window.location.origin} />,
  );
}
