import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { createContext, useContext, useEffect, type ReactNode } from 'react';
import {
  FlatList,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type FlatListProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { sizes, space } from '../theme/tokens';
import { Ground } from './Ground';
import { BackButton, PageHeader, type PageHeaderProps } from './PageHeader';
import { Rise } from './Rise';
import { CloseDetailContext } from './SplitView';

/** The room that scrolling content leaves at its end, to clear the tab bar or the home bar. */
const Clearance = createContext(0);

/** True in a drawer section's first screen, which has no back button in the wide layout. */
export const IsSectionRootContext = createContext(false);

interface PageProps extends PageHeaderProps {
  /** Stays under the header while the content scrolls: a search field, chips, a step rail. */
  pinned?: ReactNode;
  /** A row at the bottom, above the keyboard: the main button and its neighbours. */
  dock?: ReactNode;
  /** The page does not scroll: its content is a <PageList> or a <PageBody>. */
  list?: boolean;
  /** The maximum width of the header and the scrolling content. Default: `sizes.column`. */
  maxWidth?: number;
  children?: ReactNode;
}

/** A screen's layout: background, header, scrollable content and dock. `title` is also the route's. */
export function Page({
  pinned,
  dock,
  list,
  maxWidth = sizes.column,
  children,
  ...header
}: PageProps): ReactNode {
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isSectionRoot = useContext(IsSectionRootContext);
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const isWide = useIsWideLayout();
  const closeDetail = useContext(CloseDetailContext);
  const isDetailPane = closeDetail !== undefined;
  const hasBackButton = isDetailPane ? !isWide : !isTab && !(isWide && isSectionRoot);
  const tabBarHeight = isTab && !isWide ? sizes.tabBar + space.cards : 0;
  const bottomInset =
    Math.max(insets.bottom, isWide ? space.sections : sizes.tabBarInset) + tabBarHeight;
  const clearance = space.cards + (dock ? 0 : bottomInset);

  useEffect(() => {
    if (!isDetailPane) navigation.setOptions({ title: header.title });
  }, [isDetailPane, navigation, header.title]);

  return (
    <Ground>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View
          style={[
            styles.column,
            styles.top,
            { maxWidth, paddingTop: Math.max(insets.top + 8, space.sections) },
          ]}
        >
          <PageHeader leading={hasBackButton && <BackButton onPress={closeDetail} />} {...header} />
          {pinned}
        </View>
        <Rise style={styles.fill}>
          {list ? (
            <Clearance value={clearance}>{children}</Clearance>
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.column,
                styles.content,
                { maxWidth, paddingBottom: clearance },
              ]}
            >
              {children}
            </ScrollView>
          )}
        </Rise>
        {dock ? (
          <View style={[styles.column, styles.dock, { paddingBottom: bottomInset }]}>{dock}</View>
        ) : null}
      </KeyboardAvoidingView>
    </Ground>
  );
}

/** Returns the `contentContainerStyle` of a list inside a <Page list>. */
export function usePageListStyle(): StyleProp<ViewStyle> {
  return [styles.column, styles.listContent, { paddingBottom: useContext(Clearance) }];
}

/** The virtualised content of a <Page list>. */
export function PageList<Item>({ contentContainerStyle, ...rest }: FlatListProps<Item>): ReactNode {
  const listStyle = usePageListStyle();
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      windowSize={7}
      contentContainerStyle={[listStyle, contentContainerStyle]}
      {...rest}
    />
  );
}

/** The content of a <Page list> that fills the screen without scrolling, such as a map. */
export function PageBody({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = useContext(Clearance);
  return (
    <View style={[styles.column, styles.content, styles.fill, { paddingBottom }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    paddingHorizontal: space.gutter,
  },
  top: { gap: space.cards, paddingBottom: 12 },
  content: { flexGrow: 1, gap: space.cards },
  listContent: { flexGrow: 1 },
  dock: { flexDirection: 'row', alignItems: 'center', gap: space.cards, paddingTop: space.cards },
});
