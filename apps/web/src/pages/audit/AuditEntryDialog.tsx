import {useDescribeAuditEntry} from '@counterfoil/client/features/audit';
import {useFormatters} from '@counterfoil/client/features/formatting';
import type {AuditEntry} from '@counterfoil/domain/audit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, DetailList, DetailRow, Dialog} from '../../ui';

interface AuditEntryDialogProps {
  entry: AuditEntry;
  onClose: () => void;
}

export function AuditEntryDialog({
  entry,
  onClose,
}: AuditEntryDialogProps): ReactElement {
  const {t} = useTranslation('audit');
  const {formatDateTime} = useFormatters();
  const {entity, action, device, changes} = useDescribeAuditEntry()(entry);
  const isLostEdit = entry.action === 'lostEdit';
  const headers = isLostEdit
    ? (['field', 'kept', 'discarded'] as const)
    : (['field', 'oldValue', 'newValue'] as const);

  return (
    <Dialog
      title={entry.entityName}
      description={`${entity} · ${action}`}
      onClose={onClose}>
      {isLostEdit && <Banner tone="warning">{t('lostEditHint')}</Banner>}
      <DetailList>
        <DetailRow label={t('columns.time')}>
          {formatDateTime(entry.at)}
        </DetailRow>
        {entry.editedAt && (
          <DetailRow label={t('columns.editedAt')}>
            {formatDateTime(entry.editedAt)}
          </DetailRow>
        )}
        <DetailRow label={t('columns.user')}>{entry.userEmail}</DetailRow>
        <DetailRow label={t('columns.device')}>{device}</DetailRow>
      </DetailList>
      <table className="w-full table-fixed text-left wrap-anywhere">
        <thead>
          <tr>
            {headers.map(header => (
              <th key={header} className="caption py-2 pr-3 text-secondary">
                {t(`columns.${header}`)}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {changes.map(({label, oldText, newText}) => (
            <tr
              key={label}
              className="border-t border-secondary/15 align-top *:py-2 *:pr-3">
              <th scope="row" className="font-normal text-secondary">
                {label}
              </th>
              <td>{oldText || '—'}</td>
              <td>{newText || '—'}</td>
            </tr>
          ))}
        </tbody>
      </table>
    </Dialog>
  );
}
