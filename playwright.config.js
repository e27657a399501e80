const { defineConfig } = require('@playwright/test');

const { baseConfig } = require('./e2e/support/baseConfig');

module.exports = defineConfig(baseConfig, {
  testDir: 'e2e',
  testIgnore: 'screenshots/**',
});
