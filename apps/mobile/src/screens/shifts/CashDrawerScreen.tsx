import {
  selectCurrentCounter,
  selectIsOwner,
} from '@counterfoil/client/features/session';
import {useCashDrawer} from '@counterfoil/client/features/shifts';
import {useAppSelector} from '@counterfoil/client/store';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, IconButton, Screen} from '../../components';
import type {ScreenProps} from '../../navigation';
import {CashMovementButtons} from './components/CashMovementButtons';
import {ShiftEntrySheet} from './components/ShiftEntrySheet';
import {ShiftSummary} from './components/ShiftSummary';
import {ENTRY_ICONS} from './entryIcons';

export function CashDrawerScreen({
  navigation,
}: ScreenProps<'CashDrawer'>): ReactElement {
  const {t} = useTranslation('shifts');
  const isOwner = useAppSelector(selectIsOwner);
  const counter = useAppSelector(selectCurrentCounter);
  const {shift, nextCountKind, emptyState, entryForm, openEntryForm} =
    useCashDrawer();
  return (
    <Screen
      title={t('drawer')}
      subtitle={counter?.name}
      actions={
        isOwner && (
          <IconButton
            icon="time-outline"
            label={t('pastShifts')}
            onPress={() => navigation.navigate('Shifts')}
          />
        )
      }
      footer={
        nextCountKind && (
          <Button
            icon={ENTRY_ICONS[nextCountKind]}
            label={t(`forms.${nextCountKind}.title`)}
            onPress={() => openEntryForm(nextCountKind)}
          />
        )
      }>
      {shift ? (
        <ShiftSummary
          shift={shift}
          entryActions={
            !shift.closedAt && <CashMovementButtons onSelect={openEntryForm} />
          }
        />
      ) : (
        <EmptyState {...emptyState} icon="cash-outline" />
      )}
      {entryForm && <ShiftEntrySheet {...entryForm} />}
    </Screen>
  );
}
