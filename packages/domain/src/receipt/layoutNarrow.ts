import {
  RECIPIENT_LABEL,
  type DocumentContent,
  type DocumentRow,
  type DocumentSection,
} from './documentContent';
import {removeEmpty} from './format';

export interface NarrowLine {
  text: string;
  /** Aligned to the right of text. */
  value?: string;
  isCentered?: boolean;
  emphasis?: 'bold' | 'large';
}

function layoutRow(row: DocumentRow): NarrowLine[] {
  const {label, value, details = [], notes = []} = row;
  const emphasis = row.isEmphasized ? 'large' : undefined;
  const [firstDetail, ...otherDetails] = details;
  const mainLines: NarrowLine[] = firstDetail
    ? [
        {text: label, emphasis: emphasis ?? 'bold'},
        {text: firstDetail, value},
      ]
    : [{text: label, value, emphasis}];
  return [...mainLines, ...[...otherDetails, ...notes].map(text => ({text}))];
}

function layoutSection({heading, rows}: DocumentSection): NarrowLine[] {
  return removeEmpty<NarrowLine>([
    heading && {text: heading, emphasis: 'bold'},
    ...rows.flatMap(layoutRow),
  ]);
}

function layoutHeader(content: DocumentContent): NarrowLine[] {
  const {issuer, title, declaration, stamp} = content;
  return removeEmpty<NarrowLine>([
    issuer && {text: issuer.name, emphasis: 'large'},
    ...(issuer?.details ?? []).map(text => ({text})),
    {text: title, emphasis: 'bold'},
    declaration && {text: declaration},
    stamp && {text: `*** ${stamp} ***`, emphasis: 'large'},
  ]).map(line => ({...line, isCentered: true}));
}

/** Arranges a document in one column, for receipt rolls and messages. A rule or a blank line separates the blocks. */
export function layoutNarrow(content: DocumentContent): NarrowLine[][] {
  const {recipient, fields, sections, notes = []} = content;
  const recipientTexts = recipient
    ? [`${RECIPIENT_LABEL}: ${recipient.name}`, ...recipient.details]
    : [];
  return [
    layoutHeader(content),
    [
      ...fields.map(({label, value}) => ({text: label, value})),
      ...recipientTexts.map(text => ({text})),
    ],
    ...sections.map(layoutSection),
    notes.map(text => ({text, isCentered: true})),
  ].filter(block => block.length > 0);
}

/** Lays a document out as a chat message. */
export function formatDocumentText(content: DocumentContent): string {
  return layoutNarrow(content)
    .map(block =>
      block
        .map(({text, value}) => (value ? `${text}: ${value}` : text))
        .join('\n'),
    )
    .join('\n\n');
}
