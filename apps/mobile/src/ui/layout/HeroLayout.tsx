import { useRef, useState, type ReactNode } from 'react';
import {
  ScrollView,
  View,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { TopTabs, type TopTabsProps } from '../controls/TopTabs';
import { Appear } from '../feedback/Appear';
import { KitBackdrop, KitGradient, type KitProps } from '../football/KitGradient';
import { BackHeader } from './Header';
import { ContentColumn } from './Screen';
import { useRefreshControl } from './scroll-hooks';

/** Android rounds a scroll offset to whole pixels. */
const OFFSET_TOLERANCE = 1;

interface HeroLayoutProps<Tab extends string> extends KitProps {
  title?: ReactNode;
  /** Replaces `title` once half of the hero has scrolled away. */
  compactTitle: ReactNode;
  actions?: ReactNode;
  /** Stays in view under the title. */
  notice: ReactNode;
  hero: ReactNode;
  tabBar?: TopTabsProps<Tab>;
  onRefresh(): Promise<unknown>;
  children: ReactNode;
}

/**
 * The content of a Screen whose hero, in kit colours, scrolls away while the title and tabs stay.
 * The tabs that stay are a copy outside the ScrollView: `stickyHeaderIndices` moves a view with a
 * native transform that Pressable measures late, which can drop presses on Android.
 */
export function HeroLayout<Tab extends string>({
  title,
  compactTitle,
  actions,
  notice,
  hero,
  tabBar,
  onRefresh,
  children,
  ...kits
}: HeroLayoutProps<Tab>): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const refreshControl = useRefreshControl(onRefresh, 'onKit');
  const metrics = useRef({ heroHeight: 0, viewportHeight: 0, scrollOffset: 0 });
  const [minContentHeight, setMinContentHeight] = useState(0);
  const [isTitleCompact, setIsTitleCompact] = useState(false);
  const [areTabsPinned, setAreTabsPinned] = useState(false);

  function updateHeader(): void {
    const { heroHeight, scrollOffset } = metrics.current;
    setIsTitleCompact(scrollOffset > heroHeight / 2);
    setAreTabsPinned(scrollOffset > Math.max(0, heroHeight - OFFSET_TOLERANCE));
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    metrics.current.scrollOffset = nativeEvent.contentOffset.y;
    updateHeader();
  }

  // A goal can make the hero taller without a scroll.
  function handleHeroLayout({ nativeEvent }: LayoutChangeEvent): void {
    metrics.current.heroHeight = nativeEvent.layout.height;
    updateHeader();
  }

  function handleViewportLayout({ nativeEvent }: LayoutChangeEvent): void {
    metrics.current.viewportHeight = nativeEvent.layout.height;
  }

  function selectPinnedTab(tab: Tab): void {
    const { heroHeight, viewportHeight } = metrics.current;
    scrollView.current?.scrollTo({ y: heroHeight, animated: false });
    // Shorter content would otherwise pull the hero back into view.
    setMinContentHeight(heroHeight + viewportHeight);
    tabBar?.onChange(tab);
  }

  return (
    <>
      <KitBackdrop {...kits} />
      <BackHeader
        color="onKit"
        title={isTitleCompact ? <Appear style={{ flexShrink: 1 }}>{compactTitle}</Appear> : title}
        actions={actions}
      />
      <View style={isTitleCompact ? styles.fullWidthNotice : styles.insetNotice}>{notice}</View>
      <View style={styles.viewport}>
        {tabBar && areTabsPinned && (
          <View style={styles.pinnedTabs}>
            <TopTabs {...tabBar} onChange={selectPinnedTab} />
          </View>
        )}
        <ScrollView
          ref={scrollView}
          // A tap in a Sheet passes through the ScrollView that renders it.
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          scrollEventThrottle={16}
          contentContainerStyle={{ flexGrow: 1, minHeight: minContentHeight }}
          onLayout={handleViewportLayout}
          onScroll={handleScroll}
        >
          <View onLayout={handleHeroLayout}>
            <KitGradient {...kits}>{hero}</KitGradient>
          </View>
          {tabBar && (
            <View aria-hidden={areTabsPinned}>
              <TopTabs {...tabBar} disabled={areTabsPinned} />
            </View>
          )}
          <ContentColumn>{children}</ContentColumn>
        </ScrollView>
      </View>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  // Both leave the text the same width, so the notice keeps its height during a scroll.
  insetNotice: { marginHorizontal: 12, overflow: 'hidden', borderRadius: theme.radii.card },
  fullWidthNotice: { paddingHorizontal: 12, backgroundColor: theme.colors.warningSubtle },
  viewport: { flex: 1 },
  pinnedTabs: { position: 'absolute', top: 0, right: 0, left: 0, zIndex: 1 },
}));
