import {useShiftReminder} from '@counterfoil/client/features/shifts';
import type {ReactElement} from 'react';
import {Banner} from '../../../components';
import {useAppNavigation} from '../../../navigation';
import {ShiftEntrySheet} from './ShiftEntrySheet';

/** Renders nothing unless a shift is due to be opened or closed. */
export function ShiftBanner(): ReactElement {
  const navigation = useAppNavigation();
  const {reminder, entryForm} = useShiftReminder(() =>
    navigation.navigate('CashDrawer'),
  );
  return (
    <>
      {reminder && (
        <Banner
          icon="cash-outline"
          message={reminder.message}
          action={{label: reminder.actionLabel, onPress: reminder.runAction}}
        />
      )}
      {entryForm && <ShiftEntrySheet {...entryForm} />}
    </>
  );
}
