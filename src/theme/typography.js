/** PostScript names. Each weight is its own family, so styles set no `fontWeight`. */
export const fonts = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
};

function createTextStyle(fontFamily, fontSize, lineHeight, letterSpacing = 0) {
  return { fontFamily, fontSize, lineHeight, letterSpacing };
}

export const typography = {
  amount: createTextStyle(fonts.extraBold, 34, 40, -0.8),
  metric: createTextStyle(fonts.extraBold, 24, 30, -0.5),
  heading: createTextStyle(fonts.extraBold, 18, 24, -0.3),
  title: createTextStyle(fonts.bold, 17, 22, -0.2),
  button: createTextStyle(fonts.bold, 16, 22, -0.1),
  input: createTextStyle(fonts.regular, 16, 22),
  body: createTextStyle(fonts.regular, 15, 21, -0.1),
  bodyStrong: createTextStyle(fonts.semiBold, 15, 21, -0.1),
  label: createTextStyle(fonts.semiBold, 14, 20, -0.1),
  caption: createTextStyle(fonts.regular, 13, 18),
  captionStrong: createTextStyle(fonts.semiBold, 13, 18),
  badge: createTextStyle(fonts.semiBold, 12, 18),
};
