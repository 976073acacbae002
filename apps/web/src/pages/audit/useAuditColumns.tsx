import {
  useDescribeAuditEntry,
  type ChangeDescription,
} from '@counterfoil/client/features/audit';
import {useFormatters} from '@counterfoil/client/features/formatting';
import type {AuditEntry} from '@counterfoil/domain/audit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, TwoLineCell, type Column, type Tone} from '../../ui';

const MAX_SUMMARY_LINE_COUNT = 3;

const ACTION_TONES: Record<string, Tone> = {
  create: 'success',
  update: 'accent',
  remove: 'danger',
  cancel: 'danger',
  adjust: 'warning',
  lostEdit: 'warning',
};

function ChangeSummary({entry}: {entry: AuditEntry}): ReactElement {
  const {t} = useTranslation('audit');
  const {changes} = useDescribeAuditEntry()(entry);
  const shownChanges =
    changes.length > MAX_SUMMARY_LINE_COUNT
      ? changes.slice(0, MAX_SUMMARY_LINE_COUNT - 1)
      : changes;
  const hiddenCount = changes.length - shownChanges.length;

  function formatChange({oldText, newText}: ChangeDescription): string {
    if (entry.action === 'lostEdit') {
      return t('lostValue', {kept: oldText || '—', discarded: newText || '—'});
    }
    if (entry.action === 'update' || (oldText && newText)) {
      return `${oldText || t('noValue')} → ${newText || t('noValue')}`;
    }
    return oldText || newText;
  }

  return (
    <div className="text-xs/5">
      {shownChanges.map(change => (
        <p key={change.label} className="truncate">
          <span className="text-secondary">{change.label}: </span>
          <span className="font-semibold">{formatChange(change)}</span>
        </p>
      ))}
      {hiddenCount > 0 && (
        <p className="text-secondary">
          {t('moreFields', {number: hiddenCount})}
        </p>
      )}
    </div>
  );
}

export function useAuditColumns(): Column<AuditEntry>[] {
  const {t} = useTranslation('audit');
  const {formatDate, formatTime} = useFormatters();
  const describeEntry = useDescribeAuditEntry();
  return [
    {
      id: 'record',
      header: t('columns.record'),
      renderCell: entry => (
        <TwoLineCell
          primary={entry.entityName}
          secondary={describeEntry(entry).entity}
        />
      ),
    },
    {
      id: 'action',
      header: t('columns.action'),
      width: 148,
      hideBelow: 'sm',
      renderCell: entry => (
        <Badge tone={ACTION_TONES[entry.action]}>
          {describeEntry(entry).action}
        </Badge>
      ),
    },
    {
      id: 'changes',
      header: t('columns.changes'),
      width: 320,
      hideBelow: 'md',
      renderCell: entry => <ChangeSummary entry={entry} />,
    },
    {
      id: 'user',
      header: t('columns.user'),
      hideBelow: 'lg',
      renderCell: entry => (
        <TwoLineCell
          primary={<span className="font-normal">{entry.userEmail}</span>}
          secondary={describeEntry(entry).device}
        />
      ),
    },
    {
      id: 'time',
      header: t('columns.time'),
      width: 136,
      isNumeric: true,
      renderCell: ({at}) => (
        <TwoLineCell
          primary={<span className="font-normal">{formatDate(at)}</span>}
          secondary={formatTime(at)}
        />
      ),
    },
  ];
}
