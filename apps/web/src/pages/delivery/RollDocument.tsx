import {
  layoutNarrow,
  type DocumentContent,
  type NarrowLine,
} from '@counterfoil/domain/receipt';
import clsx from 'clsx';
import type {ReactElement} from 'react';

const EMPHASIS_CLASSES = {bold: 'font-bold', large: 'text-[1.25em] font-black'};

function RollLine({
  text,
  value,
  isCentered,
  emphasis,
}: NarrowLine): ReactElement {
  return (
    <p
      className={clsx(
        'flex flex-wrap gap-x-2',
        isCentered && 'justify-center text-center',
        emphasis && EMPHASIS_CLASSES[emphasis],
      )}>
      <span>{text}</span>
      {value && (
        <span className="ml-auto text-right tabular-nums">{value}</span>
      )}
    </p>
  );
}

/** A document on a 58 mm or 80 mm roll. */
export function RollDocument({
  content,
}: {
  content: DocumentContent;
}): ReactElement {
  return (
    <div className="divide-y divide-dashed text-[9pt] leading-snug wrap-anywhere">
      {layoutNarrow(content).map((lines, blockIndex) => (
        <div key={blockIndex} className="py-1.5">
          {lines.map((line, lineIndex) => (
            <RollLine key={lineIndex} {...line} />
          ))}
        </div>
      ))}
    </div>
  );
}
