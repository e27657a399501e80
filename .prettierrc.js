module.exports = {
  arrowParens: 'avoid',
  singleQuote: true,
  trailingComma: 'all',
  overrides: [{ files: 'specs/*.js', options: { parser: 'flow' } }],
};
