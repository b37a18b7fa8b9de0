import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useScrollProps, type RefreshHandler } from './use-scroll-props';

export interface ListContentProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  onRefresh?: RefreshHandler;
}

/** The virtualized body of a screen. */
export function ListContent<Item>({ onRefresh, ...listProps }: ListContentProps<Item>): ReactElement {
  const scrollProps = useScrollProps(onRefresh);
  // FlashList's default anchors the first visible item, which would hide an item inserted above it.
  return <FlashList maintainVisibleContentPosition={{ disabled: true }} {...scrollProps} {...listProps} />;
}
