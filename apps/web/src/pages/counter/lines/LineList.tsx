import type {PricedLine} from '@counterfoil/domain/cart';
import {useVirtualizer} from '@tanstack/react-virtual';
import {useCallback, useEffect, useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LineRow} from './LineRow';

const ESTIMATED_ROW_HEIGHT_PX = 52;

interface LineListProps {
  lines: readonly PricedLine[];
  selectedIndex: number;
  onEditLine: (lineId: string) => void;
}

/** Renders only the visible lines, so a scan costs the same on a long bill. */
export function LineList({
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

  return (
    <div
      ref={scrollRef}
      className="min-h-0 grow overflow-y-auto [overflow-anchor:none]">
      <ul
        aria-label={t('lines')}
        className="relative"
        style={{height: virtualizer.getTotalSize()}}>
        {virtualizer.getVirtualItems().map(({key, index, start}) => {
          const line = lines[index];
          const isSelected = index === selectedIndex;
          return (
            <li
              key={key}
              ref={virtualizer.measureElement}
              data-index={index}
              aria-current={isSelected}
              aria-posinset={index + 1}
              aria-setsize={lines.length}
              className="absolute w-full"
              style={{translate: `0 ${start}px`}}>
              {line && (
                <LineRow
                  line={line}
                  isSelected={isSelected}
                  onEdit={onEditLine}
                />
              )}
            </li>
          );
        })}
      </ul>
    </div>
  );
}
