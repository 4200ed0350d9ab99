import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactNode } from 'react';
import { useBottomInset, useRefreshControl, useScrollToTopOnTabPress } from './scroll-hooks';

interface VirtualListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  onRefresh?(): Promise<unknown>;
}

/** The content of a screen whose list can grow long. It has ScrollContent's margins. */
export function VirtualList<Item>({ onRefresh, ...props }: VirtualListProps<Item>): ReactNode {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const list = useRef<FlashListRef<Item>>(null);
  useScrollToTopOnTabPress(() => list.current?.scrollToTop({ animated: true }));
  return (
    <FlashList
      ref={list}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={{
        paddingHorizontal: 16,
        paddingTop: 12,
        paddingBottom: bottomInset + 24,
      }}
      {...props}
    />
  );
}
