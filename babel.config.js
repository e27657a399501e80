module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['transform-inline-environment-variables', { include: ['API_URL'] }],
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
