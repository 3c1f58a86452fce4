import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  createContext,
  type ReactElement,
  type Ref,
  type RefObject,
  useContext,
  useLayoutEffect,
  useRef,
} from 'react';
import { View, type ViewProps } from 'react-native';

const ItemCountContext = createContext<RefObject<number>>({ current: 0 });

/** Drops a layout event that arrives after its index has left the list. */
function Cell({ index, onLayout, ...props }: ViewProps & { index: number }): ReactElement {
  const itemCountRef = useContext(ItemCountContext);
  return <View {...props} onLayout={event => index < itemCountRef.current && onLayout?.(event)} />;
}

/**
 * A FlashList that survives shrinking, as during a search. FlashList 2.3 throws "index out of
 * bounds" on a late layout event: https://github.com/Shopify/flash-list/issues/2291
 */
export function VirtualList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  const itemCount = props.data?.length ?? 0;
  const itemCountRef = useRef(itemCount);
  useLayoutEffect(() => {
    itemCountRef.current = itemCount;
  }, [itemCount]);
  return (
    <ItemCountContext value={itemCountRef}>
      <FlashList {...props} CellRendererComponent={Cell} />
    </ItemCountContext>
  );
}
