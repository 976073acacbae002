import {useShiftReminder} from '@counterfoil/client/features/shifts';
import {memo, type ReactElement} from 'react';
import {IoCashOutline} from 'react-icons/io5';
import {useNavigate} from 'react-router';
import {Banner, Button} from '../../ui';
import {LazyShiftEntryDialog} from './LazyShiftEntryDialog';

/** Renders nothing unless a shift is due to be opened or closed. */
export const ShiftBanner = memo(function ShiftBanner(): ReactElement {
  const navigate = useNavigate();
  const {reminder, entryForm} = useShiftReminder(() =>
    navigate('/shifts/current'),
  );
  return (
    <>
      {reminder && (
        <Banner
          icon={IoCashOutline}
          action={
            <Button size="small" onClick={reminder.runAction}>
              {reminder.actionLabel}
            </Button>
          }>
          {reminder.message}
        </Banner>
      )}
      {entryForm && <LazyShiftEntryDialog {...entryForm} />}
    </>
  );
});
