const { defineConfig } = require('@playwright/test');

const { baseConfig } = require('../support/baseConfig');

module.exports = defineConfig(baseConfig, { testDir: '.', timeout: 300000 });
