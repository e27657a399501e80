const { join } = require('node:path');

const BUILD_DIRECTORY = join(__dirname, '../../build');
const TIME_ZONE = 'America/Los_Angeles';

const baseConfig = {
  globalSetup: require.resolve('./startServers.mjs'),
  outputDir: join(BUILD_DIRECTORY, 'test-results'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120000,
  expect: { timeout: 15000 },
  use: {
    // startServers.mjs sets both variables before the workers load this file.
    baseURL: process.env.PREVIEW_URL,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH,
      args: ['--disable-quic'],
    },
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: TIME_ZONE,
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 15000,
    screenshot: 'only-on-failure',
  },
};

module.exports = { baseConfig, BUILD_DIRECTORY, TIME_ZONE };
