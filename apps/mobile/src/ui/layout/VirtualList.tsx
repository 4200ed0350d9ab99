import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useBottomInset, useRefreshControl } from './scroll-hooks';

interface VirtualListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  onRefresh?(): Promise<unknown>;
}

/** The content of a screen whose list can grow long. It has ScrollContent's margins. */
export function VirtualList<Item>({ onRefresh, ...props }: VirtualListProps<Item>): ReactNode {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FlashList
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
