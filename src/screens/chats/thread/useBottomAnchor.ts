import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useCallback, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const BOTTOM_THRESHOLD = 120;

interface BottomAnchor {
  isAtBottom: boolean;
  scrollToBottom: () => void;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  /** Call it when the list or its content changes size, such as when the keyboard opens. */
  handleResize: () => void;
}

/** Keeps the last row in view, unless the reader has scrolled up. */
export function useBottomAnchor<Item>(listRef: RefObject<FlashListRef<Item> | null>): BottomAnchor {
  const [isAtBottom, setIsAtBottom] = useState(true);
  const offsetRef = useRef(0);
  const scrollToBottom = useCallback(
    () => void listRef.current?.scrollToEnd({ animated: false }),
    [listRef],
  );
  return {
    isAtBottom,
    scrollToBottom,
    handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const distance = contentSize.height - layoutMeasurement.height - contentOffset.y;
      // Growing content also increases the distance, so only an upward scroll releases the anchor.
      if (distance < BOTTOM_THRESHOLD || contentOffset.y < offsetRef.current) {
        setIsAtBottom(distance < BOTTOM_THRESHOLD);
      }
      offsetRef.current = contentOffset.y;
    },
    handleResize() {
      const list = listRef.current;
      if (list && isAtBottom) {
        // The scroll view clamps the offset. `scrollToEnd` takes several frames and would flicker.
        list.scrollToOffset({ offset: list.getChildContainerDimensions().height, animated: false });
      }
    },
  };
}
