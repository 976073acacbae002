import {useVirtualizer} from '@tanstack/react-virtual';
import {useDeferredValue, type RefCallback, type RefObject} from 'react';

/** TableRow's height with one or two lines. A row of another height costs a second render and layout. */
const ESTIMATED_ROW_HEIGHT_PX = 49;
const OVERSCAN_ROW_COUNT = 5;

interface RowWindow {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
  heightAbove: number;
  heightBelow: number;
  measureRow: RefCallback<HTMLElement>;
}

/** Returns the rows to render. Rows in view mount at once, and overscan rows in a background render. */
export function useRowWindow(
  scrollRef: RefObject<HTMLElement | null>,
  rowCount: number,
): RowWindow {
  const virtualizer = useVirtualizer({
    count: rowCount,
    getScrollElement: () => scrollRef.current,
    estimateSize: () => ESTIMATED_ROW_HEIGHT_PX,
    overscan: OVERSCAN_ROW_COUNT,
  });
  const items = virtualizer.getVirtualItems();
  const deferredItems = useDeferredValue(items);
  const {range} = virtualizer;
  const renderedItems = items.filter(
    ({index}) =>
      (range && index >= range.startIndex && index <= range.endIndex) ||
      deferredItems.some(item => item.index === index),
  );
  const firstItem = renderedItems[0];
  const lastItem = renderedItems.at(-1);
  return {
    startIndex: firstItem?.index ?? 0,
    endIndex: lastItem ? lastItem.index + 1 : 0,
    heightAbove: firstItem?.start ?? 0,
    heightBelow: virtualizer.getTotalSize() - (lastItem?.end ?? 0),
    measureRow: virtualizer.measureElement,
  };
}
