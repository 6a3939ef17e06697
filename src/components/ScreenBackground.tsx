import { createContext, memo, useContext, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { colors } from '../theme/tokens';

const GLOWS = [
  { name: 'upper', cx: '92%', cy: '2%', r: '70%', opacity: 0.36 },
  { name: 'lower', cx: '6%', cy: '96%', r: '65%', opacity: 0.22 },
];

const HasWindowBackgroundContext = createContext(false);

/** A screen's background. It is transparent where a <WindowBackground> is already drawn. */
export function ScreenBackground({ children }: { children?: ReactNode }): ReactNode {
  const hasWindowBackground = useContext(HasWindowBackgroundContext);
  return (
    <View style={styles.screen}>
      {!hasWindowBackground && <GradientLayer />}
      {children}
    </View>
  );
}

/** In the wide layout, draws one background behind the drawer and all panes. */
export function WindowBackground({ children }: { children: ReactNode }): ReactNode {
  const isWide = useIsWideLayout();
  return (
    <View style={styles.window}>
      {isWide && <GradientLayer />}
      <HasWindowBackgroundContext value={isWide}>{children}</HasWindowBackgroundContext>
    </View>
  );
}

const GradientLayer = memo(function GradientLayer(): ReactNode {
  // Stacked screens stay mounted, and a browser resolves a duplicate id to the hidden element.
  const id = useId().replace(/\W/g, '');
  return (
    <View aria-hidden style={styles.gradientLayer}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          {GLOWS.map(({ name, opacity, ...circle }) => (
            <RadialGradient key={name} id={name + id} {...circle}>
              <Stop offset={0} stopColor={colors.glow} stopOpacity={opacity} />
              <Stop offset={0.5} stopColor={colors.glow} stopOpacity={opacity / 3} />
              <Stop offset={1} stopColor={colors.glow} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {GLOWS.map(({ name }) => (
          <Rect key={name} width={100} height={100} fill={`url(#${name + id})`} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  window: { flex: 1 },
  screen: { flex: 1, overflow: 'hidden' },
  gradientLayer: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.page,
    pointerEvents: 'none',
  },
});
