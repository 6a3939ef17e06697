import { createContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { sizes, space } from '../theme/tokens';
import { EmptyNote, type EmptyNoteProps } from './EmptyNote';

/** Provides `onCloseDetail` to the <Page> in the detail pane. */
export const CloseDetailContext = createContext<(() => void) | undefined>(undefined);

interface SplitViewProps {
  /** The list's <Page>. */
  list: ReactNode;
  /** The selected item's <Page>, or a falsy value when nothing is selected. */
  detail: ReactNode;
  /** Fills the detail pane while nothing is selected. */
  placeholder: EmptyNoteProps;
  /** Clears the selection. */
  onCloseDetail(): void;
}

/**
 * Renders `list` beside `detail` in the wide layout, where a row press should set a route
 * parameter. In the narrow layout a row press should push the detail's own screen; a selection
 * left by a resize or a link stays mounted and replaces the list until `onCloseDetail`.
 */
export function SplitView({ list, detail, placeholder, onCloseDetail }: SplitViewProps): ReactNode {
  const isWide = useIsWideLayout();
  const hasDetail = Boolean(detail);
  const narrowListStyle = hasDetail ? styles.hidden : styles.fill;
  return (
    <View style={styles.panes}>
      <View style={isWide ? styles.listPane : narrowListStyle}>{list}</View>
      {(isWide || hasDetail) && (
        <View style={styles.fill}>
          <CloseDetailContext value={onCloseDetail}>
            {hasDetail ? detail : <EmptyNote {...placeholder} />}
          </CloseDetailContext>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: {
    flex: 1,
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.listPane + sizes.column - space.gutter,
  },
  // The negative margin collapses the two pages' adjacent gutters into one.
  listPane: { width: sizes.listPane, maxWidth: '50%', marginRight: -space.gutter, zIndex: 1 },
  fill: { flex: 1 },
  hidden: { display: 'none' },
});
