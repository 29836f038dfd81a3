import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { memo, useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  FlatList,
  ScrollView,
  StyleSheet,
  View,
  type FlatListProps,
  type ListRenderItemInfo,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface ScreenFrameProps {
  header?: ReactNode;
  /** Pinned above the home indicator. It holds the screen's primary action. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen whose `children` lay themselves out. Prefer `Screen` or `ListScreen`. */
export function ScreenFrame({ header, footer, children }: ScreenFrameProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const footerStyle = {
    paddingBottom: insets.bottom + SPACING.md,
    backgroundColor: colors.surface,
    borderColor: colors.border,
  };
  return (
    <View style={[styles.frame, { backgroundColor: colors.background }]}>
      {header ?? <View style={{ height: insets.top }} />}
      <View style={styles.frame}>{children}</View>
      {footer && <View style={[styles.footer, footerStyle]}>{footer}</View>}
    </View>
  );
}

/** Returns the gutters of scrolling content, clear of the tab bar and the home indicator. */
export function useContentStyle(hasFooter: boolean): ViewStyle {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const coveredHeight = hasFooter ? 0 : (tabBarHeight ?? insets.bottom);
  return { ...styles.content, paddingBottom: coveredHeight + SPACING.gutter };
}

interface ScreenProps extends ScreenFrameProps {
  scrollRef?: Ref<ScrollView>;
  /** A change of `contentKey` remounts the content, scrolled to the top. */
  contentKey?: string | number;
}

export function Screen({ scrollRef, contentKey, children, ...props }: ScreenProps): ReactElement {
  const contentStyle = useContentStyle(Boolean(props.footer));
  return (
    <ScreenFrame {...props}>
      <ScrollView
        key={contentKey}
        ref={scrollRef}
        contentContainerStyle={contentStyle}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const ROW_BATCH_SIZE = 4;
/** In screen heights. */
const RENDER_WINDOW_SIZE = 5;

function ListItem<Item>({
  renderItem,
  ...itemInfo
}: ListRenderItemInfo<Item> & Pick<FlatListProps<Item>, 'renderItem'>): ReactNode {
  return renderItem?.(itemInfo);
}

/** FlatList calls `renderItem` for every mounted row each time that it renders a batch. */
const MemoizedListItem = memo(ListItem) as typeof ListItem;

type ListScreenProps<Item> = Omit<ScreenFrameProps, 'children'> & FlatListProps<Item>;

export function ListScreen<Item>({
  header,
  footer,
  renderItem,
  ...listProps
}: ListScreenProps<Item>): ReactElement {
  const contentStyle = useContentStyle(Boolean(footer));
  return (
    <ScreenFrame header={header} footer={footer}>
      <FlatList
        contentContainerStyle={contentStyle}
        keyboardShouldPersistTaps="handled"
        maxToRenderPerBatch={ROW_BATCH_SIZE}
        windowSize={RENDER_WINDOW_SIZE}
        renderItem={(itemInfo) => <MemoizedListItem {...itemInfo} renderItem={renderItem} />}
        {...listProps}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingTop: SPACING.lg,
    paddingHorizontal: SPACING.gutter,
  },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    borderTopWidth: 1,
  },
});
