import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';
import { colors } from '../theme/tokens';

const GLOWS = [
  { name: 'upper', cx: '92%', cy: '2%', r: '70%', strength: 0.36 },
  { name: 'lower', cx: '6%', cy: '96%', r: '65%', strength: 0.22 },
];

/** The pale page with its two peach glows, under every screen. */
export function Ground({ children }: { children?: ReactNode }): ReactNode {
  // Screens stay mounted under each other, and a browser resolves a repeated id to a hidden one.
  const id = useId().replace(/\W/g, '');
  return (
    <View style={styles.ground}>
      <View aria-hidden style={styles.glows}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Defs>
            {GLOWS.map(({ name, strength, ...circle }) => (
              <RadialGradient key={name} id={name + id} {...circle}>
                <Stop offset={0} stopColor={colors.glow} stopOpacity={strength} />
                <Stop offset={0.5} stopColor={colors.glow} stopOpacity={strength / 3} />
                <Stop offset={1} stopColor={colors.glow} stopOpacity={0} />
              </RadialGradient>
            ))}
          </Defs>
          {GLOWS.map(({ name }) => (
            <Rect key={name} width={100} height={100} fill={`url(#${name + id})`} />
          ))}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: colors.page, overflow: 'hidden' },
  glows: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
