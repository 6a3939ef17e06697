import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';
import { colors, radii, space } from '../theme/tokens';

/** A white card. A headline card is rounder and roomier. */
export function Card({ headline, style, ...rest }: ViewProps & { headline?: boolean }): ReactNode {
  return <View style={[styles.card, headline && styles.headline, style]} {...rest} />;
}

/** A card of <Row>s with hairlines between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={[styles.slice, styles.first, styles.last]}>
      <DividedRows>{children}</DividedRows>
    </View>
  );
}

/** Renders a divider between each two elements of `children`. */
export function DividedRows({ children }: { children: ReactNode }): ReactNode {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ));
}

/** One row's slice of a <RowGroup>, for a group that is too long to draw at once. */
export function RowSlice({
  first,
  last,
  children,
}: {
  first: boolean;
  last: boolean;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={[styles.slice, first && styles.first, last && styles.last]}>
      {!first && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.card, borderRadius: radii.card, padding: space.inset, gap: 12 },
  headline: { borderRadius: radii.headline, padding: 16 },
  slice: { backgroundColor: colors.card, paddingHorizontal: space.inset },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
