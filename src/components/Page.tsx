import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  type ReactNode,
} from 'react';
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
import { ScreenBackground } from './ScreenBackground';
import { BackButton, PageHeader, type PageHeaderProps } from './PageHeader';
import { Rise } from './Rise';
import { CloseDetailContext } from './SplitView';

const HEADER_BOTTOM_PADDING = 12;

/** The bottom padding that keeps scrollable content clear of the tab bar or the home bar. */
const ContentPaddingContext = createContext(0);

/** True in a drawer section's first screen, which has no back button in the wide layout. */
export const IsSectionRootContext = createContext(false);

interface PageFrameProps extends PageHeaderProps, Pick<PageContentProps, 'maxWidth'> {
  /** Stays under the header while the content scrolls: a search field, chips, a step rail. */
  pinned?: ReactNode;
  children?: ReactNode;
}

export interface PageContentProps {
  /** Further pinned rows, below those of the <PageFrame>. */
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
  dock,
  list,
  children,
  ...frameProps
}: PageFrameProps & PageContentProps): ReactNode {
  return (
    <PageFrame {...frameProps}>
      <PageContent dock={dock} list={list} maxWidth={frameProps.maxWidth}>
        {children}
      </PageContent>
    </PageFrame>
  );
}

function useIsTabScreen(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** Sets the route's title in a background render, because that re-renders the navigator. */
function RouteTitle({ title }: { title: string }): null {
  const navigation = useNavigation();
  const deferredTitle = useDeferredValue(title, '');
  useEffect(() => {
    if (deferredTitle) navigation.setOptions({ title: deferredTitle });
  }, [navigation, deferredTitle]);
  return null;
}

/** The background and header of a <Page>, for a screen that replaces its <PageContent>. */
export function PageFrame({
  pinned,
  maxWidth = sizes.column,
  title,
  status,
  leading,
  actions,
  children,
}: PageFrameProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isSectionRoot = useContext(IsSectionRootContext);
  const isTab = useIsTabScreen();
  const isWide = useIsWideLayout();
  const closeDetail = useContext(CloseDetailContext);
  const isDetailPane = closeDetail !== undefined;
  const hasBackButton = isDetailPane ? !isWide : !isTab && !(isWide && isSectionRoot);
  const backButton = hasBackButton && <BackButton onPress={closeDetail} />;

  return (
    <ScreenBackground>
      {!isDetailPane && <RouteTitle title={title} />}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View
          style={[
            styles.column,
            styles.top,
            { maxWidth, paddingTop: Math.max(insets.top + 8, space.sections) },
          ]}
        >
          <PageHeader
            title={title}
            status={status}
            leading={leading === undefined ? backButton : leading}
            actions={actions}
          />
          {pinned}
        </View>
        {children}
      </KeyboardAvoidingView>
    </ScreenBackground>
  );
}

/** The content and dock of a <Page>. It must be rendered inside a <PageFrame>. */
export function PageContent({
  pinned,
  dock,
  list,
  maxWidth = sizes.column,
  children,
}: PageContentProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const tabBarHeight = useIsTabScreen() && !isWide ? sizes.tabBar + space.cards : 0;
  const bottomInset =
    Math.max(insets.bottom, isWide ? space.sections : sizes.tabBarInset) + tabBarHeight;
  const paddingBottom = space.cards + (dock ? 0 : bottomInset);

  return (
    <>
      {pinned ? (
        <View style={[styles.column, styles.top, styles.continuedTop, { maxWidth }]}>{pinned}</View>
      ) : null}
      <Rise style={styles.fill}>
        {list ? (
          <ContentPaddingContext value={paddingBottom}>{children}</ContentPaddingContext>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.column, styles.content, { maxWidth, paddingBottom }]}
          >
            {children}
          </ScrollView>
        )}
      </Rise>
      {dock ? (
        <View style={[styles.column, styles.dock, { paddingBottom: bottomInset }]}>{dock}</View>
      ) : null}
    </>
  );
}

/** Returns the `contentContainerStyle` of a list inside a <Page list>, with `extraStyle` applied last. */
export function usePageListStyle(extraStyle?: StyleProp<ViewStyle>): StyleProp<ViewStyle> {
  const paddingBottom = useContext(ContentPaddingContext);
  return useMemo(
    () => [styles.column, styles.listContent, { paddingBottom }, extraStyle],
    [paddingBottom, extraStyle],
  );
}

/** Makes `FlatList` skip a row whose item and `renderItem` are unchanged. Its types lack the prop. */
const MEMOIZED_ROW_PROPS = { strictMode: true };

interface PageListProps<Item> extends Omit<FlatListProps<Item>, 'onScroll'> {
  /** A new value scrolls to the top. Unlike a new `key`, it keeps the rows mounted. */
  scrollResetKey?: string;
}

/** The virtualised content of a <Page list>. */
export function PageList<Item>({
  contentContainerStyle,
  scrollResetKey,
  ...listProps
}: PageListProps<Item>): ReactNode {
  const listRef = useRef<FlatList<Item>>(null);
  const listStyle = usePageListStyle(contentContainerStyle);

  const hasScrolled = useRef(false);

  useEffect(() => {
    // In a browser, scrolling forces a layout even when the offset stays the same.
    if (hasScrolled.current) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlatList
      ref={listRef}
      keyboardShouldPersistTaps="handled"
      // The visible rows, plus one viewport above and one below.
      windowSize={3}
      contentContainerStyle={listStyle}
      onScroll={() => {
        hasScrolled.current = true;
      }}
      {...MEMOIZED_ROW_PROPS}
      {...listProps}
    />
  );
}

/** The content of a <Page list> that fills the screen without scrolling, such as a map. */
export function PageBody({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = useContext(ContentPaddingContext);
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
  top: { gap: space.cards, paddingBottom: HEADER_BOTTOM_PADDING },
  continuedTop: { marginTop: space.cards - HEADER_BOTTOM_PADDING },
  content: { flexGrow: 1, gap: space.cards },
  listContent: { flexGrow: 1 },
  dock: { flexDirection: 'row', alignItems: 'center', gap: space.cards, paddingTop: space.cards },
});
