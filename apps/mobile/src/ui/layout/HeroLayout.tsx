import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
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
 * native transform that Pressable measures late, which drops presses on Android.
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
  const heroHeight = useRef(0);
  const viewportHeight = useRef(0);
  const [minContentHeight, setMinContentHeight] = useState(0);
  const [isTitleCompact, setIsTitleCompact] = useState(false);
  const [areTabsPinned, setAreTabsPinned] = useState(false);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = nativeEvent.contentOffset.y;
    setIsTitleCompact(offset > heroHeight.current / 2);
    setAreTabsPinned(offset > Math.max(0, heroHeight.current - OFFSET_TOLERANCE));
  }

  function selectPinnedTab(tab: Tab): void {
    scrollView.current?.scrollTo({ y: heroHeight.current, animated: false });
    // Shorter content would otherwise pull the hero back into view.
    setMinContentHeight(heroHeight.current + viewportHeight.current);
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
      <View style={styles.notice}>{notice}</View>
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
          onLayout={({ nativeEvent }) => (viewportHeight.current = nativeEvent.layout.height)}
          onScroll={handleScroll}
        >
          <View onLayout={({ nativeEvent }) => (heroHeight.current = nativeEvent.layout.height)}>
            <KitGradient {...kits}>{hero}</KitGradient>
          </View>
          {tabBar && <TopTabs {...tabBar} isCovered={areTabsPinned} />}
          <ContentColumn>{children}</ContentColumn>
        </ScrollView>
      </View>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  notice: {
    alignSelf: 'center',
    marginHorizontal: 16,
    overflow: 'hidden',
    borderRadius: theme.radii.card,
  },
  viewport: { flex: 1 },
  pinnedTabs: { position: 'absolute', top: 0, right: 0, left: 0, zIndex: 1 },
}));
