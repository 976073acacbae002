import {useCreditNote} from '@counterfoil/client/features/returns';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ErrorState, Screen, Skeleton} from '../../components';
import {useOpenTab, type ScreenProps} from '../../navigation';
import {CreditNoteBody} from './components/CreditNoteBody';

export function CreditNoteScreen({
  route: {params},
  navigation,
}: ScreenProps<'CreditNote'>): ReactElement {
  const {t} = useTranslation(['returns', 'billing']);
  const openTab = useOpenTab();
  const {detail, error, retry} = useCreditNote(params.creditNoteId);
  const placeholder = error ? (
    <ErrorState error={error} onRetry={retry} />
  ) : (
    <Skeleton />
  );

  function startNewBill(): void {
    navigation.popToTop();
    openTab('Bill');
  }

  return (
    <Screen
      title={t(params.isNew ? 'done' : 'fields.creditNote')}
      footer={
        params.isNew && (
          <Button
            icon="add"
            label={t('billing:done.newBill')}
            onPress={startNewBill}
          />
        )
      }>
      {detail ? (
        <CreditNoteBody {...detail} isNew={params.isNew} />
      ) : (
        placeholder
      )}
    </Screen>
  );
}
