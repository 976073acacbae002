import {
  getFullPageNotes,
  getTableCells,
  isTotalsSection,
  RECIPIENT_LABEL,
  type DocumentContent,
  type DocumentSection,
} from '@counterfoil/domain/receipt';
import clsx from 'clsx';
import type {ReactElement} from 'react';

const CELL_CLASSES =
  'px-1.5 py-1 text-right align-top first:w-full first:text-left not-first:whitespace-nowrap';

function Paragraphs({
  texts = [],
  className,
}: {
  texts?: string[];
  className?: string;
}): ReactElement {
  return (
    <div className={className}>
      {texts.map((text, index) => (
        <p key={index}>{text}</p>
      ))}
    </div>
  );
}

function SectionTable({
  section,
  isTotals,
}: {
  section: DocumentSection;
  isTotals: boolean;
}): ReactElement {
  const {heading, columns, rows} = section;
  return (
    <table
      className={clsx(
        'mt-4 tabular-nums',
        isTotals ? 'ml-auto w-1/2 break-inside-avoid' : 'w-full',
      )}>
      {heading && (
        <caption className="px-1.5 text-left text-[12pt] font-bold">
          {heading}
        </caption>
      )}
      {columns && (
        <thead>
          <tr className="border-y">
            {columns.map((header, index) => (
              <th key={index} className={CELL_CLASSES}>
                {header}
              </th>
            ))}
          </tr>
        </thead>
      )}
      <tbody>
        {rows.map((row, rowIndex) => (
          <tr
            key={rowIndex}
            className={clsx(
              'break-inside-avoid',
              columns && 'border-b border-black/25',
              row.isEmphasized && 'text-[12pt] font-bold',
            )}>
            {getTableCells(row, section).map((text, index) => (
              <td key={index} className={CELL_CLASSES}>
                {text}
                {index === 0 && (
                  <Paragraphs
                    texts={getFullPageNotes(row, section)}
                    className="text-[7.5pt]"
                  />
                )}
              </td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );
}

/** A document on A4. The browser repeats each table's head on every page. */
export function PageDocument({
  content,
}: {
  content: DocumentContent;
}): ReactElement {
  const {issuer, recipient, sections, stamp, signatory} = content;
  return (
    <div className="text-[9pt] leading-normal wrap-anywhere">
      <div className="grid grid-cols-[3fr_2fr] gap-4 border-b pb-3">
        <div>
          <p className="text-[16pt] font-bold">{issuer?.name}</p>
          <Paragraphs texts={issuer?.details} />
        </div>
        <div className="text-right">
          <p className="text-[14pt] font-bold">{content.title}</p>
          {stamp && (
            <p className="inline-block border-2 px-2 text-[14pt] font-black">
              {stamp}
            </p>
          )}
          <p>{content.declaration}</p>
        </div>
      </div>
      <div className="grid grid-cols-[3fr_2fr] gap-4 pt-3">
        {recipient && (
          <div>
            <p>{RECIPIENT_LABEL}</p>
            <p className="font-bold">{recipient.name}</p>
            <Paragraphs texts={recipient.details} />
          </div>
        )}
        <Paragraphs
          texts={content.fields.map(({label, value}) => `${label}: ${value}`)}
          className="col-start-2 text-right"
        />
      </div>
      {sections.map((section, index) => (
        <SectionTable
          key={index}
          section={section}
          isTotals={isTotalsSection(section, sections)}
        />
      ))}
      <div className="mt-6 grid break-inside-avoid grid-cols-[3fr_2fr] gap-4">
        <Paragraphs texts={content.notes} />
        {signatory && (
          <Paragraphs texts={signatory} className="space-y-10 text-right" />
        )}
      </div>
    </div>
  );
}
