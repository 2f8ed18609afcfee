import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {BottomTabBarHeightContext} from 'expo-router/js-tabs';
import {
  use,
  useState,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {CONTENT_COLUMN, SCREEN_PADDING, SPACING} from '@/styles/tokens';
import {createThemedStyles} from '@/styles/useTheme';

import {ListCell} from './ListCell';
import {useFocusedFieldScroll} from './useFocusedFieldScroll';

/** Returns the bottom safe area that a screen must clear: none above the tab bar, which clears it. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
}

interface FrameProps {
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
}

/** The background, header, footer and keyboard handling, for a screen with its own scroll view. */
export function ScreenFrame({
  header,
  footer,
  children,
}: PropsWithChildren<FrameProps>) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    // Android draws edge to edge and does not resize the window, so both platforms need padding.
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the safe area that the footer otherwise clears.
      keyboardVerticalOffset={footer ? -bottomInset : 0}
      style={styles.frame}>
      {header}
      {children}
      {!!footer && (
        <View
          style={[styles.footer, {paddingBottom: bottomInset + SPACING.md}]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

function useContentPadding(footer?: ReactNode) {
  const bottomInset = useBottomInset();
  return {paddingBottom: SPACING.xxl + (footer ? 0 : bottomInset)};
}

interface ScreenProps extends FrameProps {
  /** For a tall header, which scrolls away with the content. */
  isHeaderScrolling?: boolean;
}

/** A scrolling column of content under a header. */
export function Screen({
  header,
  footer,
  isHeaderScrolling,
  children,
}: PropsWithChildren<ScreenProps>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const contentPadding = useContentPadding(footer);
  const fieldScrollProps = useFocusedFieldScroll();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <ScreenFrame header={!isHeaderScrolling && header} footer={footer}>
      <ScrollView
        {...fieldScrollProps}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
        scrollEventThrottle={32}
        onScroll={event =>
          setIsScrolled(event.nativeEvent.contentOffset.y > SPACING.md)
        }>
        {isHeaderScrolling && <View style={styles.overscrollFill} />}
        {isHeaderScrolling && header}
        <View style={[styles.content, styles.column, contentPadding]}>
          {children}
        </View>
      </ScrollView>
      {isHeaderScrolling && isScrolled && (
        <View style={[styles.statusBarFill, {height: insets.top}]} />
      )}
    </ScreenFrame>
  );
}

function ItemSeparator() {
  return <View style={{height: SPACING.md}} />;
}

/** A virtualized list under a fixed header. */
export function ListScreen<Item>({
  header,
  ...listProps
}: Pick<FrameProps, 'header'> &
  FlashListProps<Item> & {ref?: Ref<FlashListRef<Item>>}) {
  const styles = useStyles();
  const contentPadding = useContentPadding();
  return (
    <ScreenFrame header={header}>
      <View style={styles.list}>
        <FlashList
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          CellRendererComponent={ListCell}
          ItemSeparatorComponent={ItemSeparator}
          ListHeaderComponentStyle={styles.listHeader}
          // FlashList's default would leave a new first item hidden above the viewport.
          maintainVisibleContentPosition={{disabled: true}}
          contentContainerStyle={{...styles.content, ...contentPadding}}
          {...listProps}
        />
      </View>
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles(({colors, headerGradient}) => ({
  frame: {flex: 1, backgroundColor: colors.background},
  scrollContent: {flexGrow: 1},
  content: {paddingHorizontal: SCREEN_PADDING, paddingTop: SPACING.lg},
  column: {...CONTENT_COLUMN, flexGrow: 1, gap: SPACING.md},
  list: {...CONTENT_COLUMN, flex: 1},
  listHeader: {gap: SPACING.md, paddingBottom: SPACING.md},
  footer: {
    ...CONTENT_COLUMN,
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SPACING.md,
  },
  // The status bar's text is white, so these two keep the area behind it dark.
  statusBarFill: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: headerGradient[0],
  },
  overscrollFill: {
    position: 'absolute',
    top: -600,
    left: 0,
    right: 0,
    height: 600,
    backgroundColor: headerGradient[0],
  },
}));
