export const fonts = { regular: 'Roboto-Regular', medium: 'Roboto-Medium', bold: 'Roboto-Bold' };

const face = (fontFamily: string, fontSize: number, lineHeight: number) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const textStyles = {
  title: face(fonts.bold, 24, 32),
  heading: face(fonts.bold, 20, 28),
  section: face(fonts.medium, 18, 24),
  row: face(fonts.medium, 16, 22),
  body: face(fonts.regular, 16, 24),
  label: face(fonts.medium, 14, 20),
  small: face(fonts.regular, 14, 20),
  tag: face(fonts.medium, 12, 16),
  caption: face(fonts.regular, 12, 16),
};
export type TextVariant = keyof typeof textStyles;
