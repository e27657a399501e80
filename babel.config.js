function checkApiUrl(apiUrl, isRelease) {
  const pattern = isRelease
    ? /^https:\/\/\S*[^\s/]$/
    : /^https?:\/\/\S*[^\s/]$/;
  if (!pattern.test(apiUrl ?? '')) {
    const scheme = isRelease ? 'an https://' : 'an http:// or https://';
    throw new Error(
      `API_URL must be ${scheme} URL without a trailing slash, got ${JSON.stringify(apiUrl)}`,
    );
  }
}

module.exports = api => {
  const apiUrl = api.cache.using(() => process.env.API_URL);
  if (api.caller(caller => caller?.name === 'metro')) {
    checkApiUrl(apiUrl, api.env('production'));
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['transform-inline-environment-variables', { include: ['API_URL'] }],
      // The worklets plugin must be last.
      'react-native-worklets/plugin',
    ],
  };
};
