import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import App from './src/App';
import { createDevice } from './src/device/createDevice';

const device = createDevice();

// babel.config.js checks API_URL and inlines it into the bundle.
function Root() {
  return <App device={device} apiUrl={process.env.API_URL} />;
}

AppRegistry.registerComponent(appName, () => Root);
