import type {PricedLine} from '@counterfoil/domain/cart';
import {useVirtualizer} from '@tanstack/react-virtual';
import {memo, useCallback, useEffect, useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LineRow} from './LineRow';

/** The height of a row with one or two lines. A taller row costs a second render and layout. */
const ESTIMATED_ROW_HEIGHT_PX = 53;

interface LineListProps {
  lines: readonly PricedLine[];
  selectedIndex: number;
  onEditLine: (lineId: string) => void;
}

/** Renders only the visible lines, so a scan costs the same on a long bill. */
export const LineList = memo(function LineList({
  lines,
  selectedIndex,
  onEditLine,
}: LineListProps): ReactElement {
  const {t} = useTranslation('counter');
  const scrollRef = useRef<HTMLDivElement>(null);
  const virtualizer = useVirtualizer({
    count: lines.length,
    getScrollElement: () => scrollRef.current,
    getItemKey: useCallback(
      (index: number) => lines[index]?.id ?? index,
      [lines],
    ),
    estimateSize: () => ESTIMATED_ROW_HEIGHT_PX,
  });
  const selectedLine = lines[selectedIndex]?.cartLine;
  useEffect(
    () => virtualizer.scrollToIndex(selectedIndex),
    [virtualizer, selectedIndex, selectedLine],
  );
  // The virtualizer keeps the height of every line id that it has seen, until measure clears them.
  const isEmpty = lines.length === 0;
  useEffect(() => {
    if (isEmpty) {
      virtualizer.measure();
    }
  }, [virtualizer, isEmpty]);
  const virtualItems = virtualizer.getVirtualItems();

  return (
    <div
      ref={scrollRef}
      className="min-h-0 grow overflow-y-auto [overflow-anchor:none]">
      <ul
        aria-label={t('lines')}
        style={{
          height: virtualizer.getTotalSize(),
          paddingTop: virtualItems[0]?.start,
        }}>
        {virtualItems.map(({key, index}) => {
          const line = lines[index];
          return (
            <li
              key={key}
              ref={virtualizer.measureElement}
              data-index={index}
              aria-current={index === selectedIndex}
              aria-posinset={index + 1}
              aria-setsize={lines.length}
              className="contain-content grid min-h-13.25 grid-cols-1 border-b border-secondary/15 inset-ring-accent/60 sm:aria-[current=true]:bg-background/60 sm:aria-[current=true]:shadow-[inset_3px_0_var(--color-accent)] sm:aria-[current=true]:inset-ring">
              {line && <LineRow line={line} onEdit={onEditLine} />}
            </li>
          );
        })}
      </ul>
    </div>
  );
});
