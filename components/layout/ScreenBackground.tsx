import { type ReactElement, type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { colourTokens, space } from '@/theme';

/** Circles in a 100 x 200 view box, which is stretched to the window. */
const GLOWS = [
  { colour: colourTokens.indigoGlow, cx: 50, cy: 36, r: 92 },
  { colour: colourTokens.tealGlow, cx: 104, cy: 204, r: 76 },
];

/** Fills the window with the static backdrop and keeps `children` inside the safe area. */
export function ScreenBackground({ children }: { children: ReactNode }): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const idPrefix = useId();
  const safeAreaPadding = {
    paddingTop: top,
    paddingBottom: Math.max(bottom + space.x1, space.x3),
    paddingLeft: left,
    paddingRight: right,
  };

  return (
    <View style={styles.canvas}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 200" preserveAspectRatio="none">
          <Defs>
            {GLOWS.map(({ colour, cx, cy, r }, index) => (
              <RadialGradient
                key={colour}
                id={`${idPrefix}${index}`}
                cx={cx}
                cy={cy}
                r={r}
                gradientUnits="userSpaceOnUse"
              >
                <Stop offset={0} stopColor={colour} stopOpacity={1} />
                <Stop offset={0.5} stopColor={colour} stopOpacity={0.45} />
                <Stop offset={1} stopColor={colour} stopOpacity={0} />
              </RadialGradient>
            ))}
          </Defs>
          {GLOWS.map(({ colour }, index) => (
            <Rect key={colour} width={100} height={200} fill={`url(#${idPrefix}${index})`} />
          ))}
        </Svg>
      </View>
      <View style={[styles.safeArea, safeAreaPadding]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, backgroundColor: colourTokens.canvas },
  safeArea: { flex: 1 },
});
