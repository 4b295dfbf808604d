import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

type RenderText = (props: TextProps, ref: unknown) => ReactNode;

function hasRenderFunction(component: object): component is { render: RenderText } {
  return 'render' in component;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  if (props.allowFontScaling === false || fontSize === undefined) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const scaledStyle = { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
  return { ...props, style: [props.style, scaledStyle] };
}

/**
 * Applies a system font scale, which react-native-web lacks, by React Native's rules: to font size and line
 * height, within `allowFontScaling` and `maxFontSizeMultiplier`. Call it before the first render.
 */
export function simulateFontScale(fontScale: number): void {
  const components: object[] = [Text, TextInput];
  for (const component of components) {
    if (!hasRenderFunction(component)) throw new Error('Expected Text and TextInput to use forwardRef');
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }

  const applyToDimensions = (): unknown => Object.assign(Dimensions.get('window'), { fontScale });
  applyToDimensions();
  Dimensions.addEventListener('change', applyToDimensions);
}
