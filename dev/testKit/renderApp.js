/* global afterAll, beforeEach */
import { act, configure, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { AppShell } from '../../src/App';
import { DeviceContext } from '../../src/store/deviceContext';
import { isStarted, startPhone } from './startPhone';

configure({ asyncUtilTimeout: 10_000 });

// Sync updates the store at times of its own, so a test waits with `findBy…` instead of `act`.
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

// A closing action sheet sets a timer that it never cancels, and that throws after Jest's teardown.
const SHEET_TIMER_MS = 500;
afterAll(() => new Promise(resolve => setTimeout(resolve, SHEET_TIMER_MS)));

function renderPhone({ device, store }, initialRoutes) {
  render(
    <DeviceContext.Provider value={device}>
      <Provider store={store}>
        <AppShell initialRoutes={initialRoutes} />
      </Provider>
    </DeviceContext.Provider>,
  );
}

/**
 * Renders the whole app, signed in and synced with `server`. Also takes the options of `startPhone`.
 *
 * @param {object} [options]
 * @param {string} [options.route] Opened over Home, with `params`.
 * @param {object} [options.params]
 * @param {{name: string, params?: object}[]} [options.routes] A stack to open instead of `route`.
 * @returns The phone. Its `restartApp` takes the same three options.
 */
export async function renderApp(options = {}) {
  const getRoutes = ({ route, params, routes }) =>
    route ? [{ name: route, params }] : routes;
  const phone = await startPhone(options);
  renderPhone(phone, getRoutes(options));

  async function restartApp(routeOptions = {}) {
    screen.unmount();
    await phone.restart();
    await phone.waitUntil(isStarted);
    renderPhone(phone, getRoutes(routeOptions));
  }
  const setOnline = isOnline =>
    act(async () => phone.controls.setOnline(isOnline));
  return Object.assign(phone, { restartApp, setOnline });
}
