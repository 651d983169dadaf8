// Stands in for the system text size, which a browser does not apply to px sizes.
const SCALED_PROPERTIES = ['font-size', 'line-height'];

/** Multiplies the text sizes in react-native-web's style sheet by `fontScale`. */
export function applyTextScale(fontScale: number): void {
  const { sheet } = document.getElementById(
    'react-native-stylesheet'
  ) as HTMLStyleElement;
  const rules = [...(sheet?.cssRules ?? [])].filter(
    rule => rule instanceof CSSStyleRule
  );
  for (const { style } of rules) {
    for (const property of SCALED_PROPERTIES) {
      const value = style.getPropertyValue(property);
      if (value.endsWith('px'))
        style.setProperty(property, `calc(${value} * var(--font-scale))`);
    }
  }
  document.documentElement.style.setProperty('--font-scale', String(fontScale));
}
