import {
  joinDetails,
  useFormatters,
} from '@counterfoil/client/features/formatting';
import {
  useRefundModesFormatter,
  type CreditNoteRow,
} from '@counterfoil/client/features/returns';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Badge, ListCard} from '../../../components';
import {useAppNavigation} from '../../../navigation';

export function CreditNoteCard({note}: {note: CreditNoteRow}): ReactElement {
  const {t} = useTranslation('bills');
  const navigation = useAppNavigation();
  const {formatDateTime, formatMoney} = useFormatters();
  const formatRefundModes = useRefundModesFormatter();
  return (
    <ListCard
      title={note.noteNo}
      subtitle={formatDateTime(note.createdAt)}
      value={formatMoney(note.grandTotal)}
      trailing={
        <AppText variant="caption" align="right">
          {formatRefundModes(note.refunds)}
        </AppText>
      }
      onPress={() =>
        navigation.navigate('CreditNote', {creditNoteId: note.id})
      }>
      <AppText variant="caption" color="text" numberOfLines={2}>
        {joinDetails([note.customerName ?? note.billNo, note.reason])}
      </AppText>
      {note.isVoid && <Badge tone="danger" label={t('status.cancelled')} />}
      {note.isUnsynced && (
        <Badge
          tone="warning"
          icon="cloud-upload"
          label={t('status.unsynced')}
        />
      )}
    </ListCard>
  );
}
