import {useCashDrawer} from '@counterfoil/client/features/shifts';
import {CASH_MOVEMENT_KINDS} from '@counterfoil/domain/shifts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoCashOutline} from 'react-icons/io5';
import {Button, Card, EmptyState, Page} from '../../ui';
import {ENTRY_ICONS} from './entryIcons';
import {ShiftEntryDialog} from './ShiftEntryDialog';
import {ShiftSummaryPage} from './ShiftSummaryPage';

export function CashDrawerPage(): ReactElement {
  const {t} = useTranslation('shifts');
  const {shift, nextCountKind, emptyState, entryForm, openEntryForm} =
    useCashDrawer();
  const pageProps = {title: t('drawer'), backTo: '/counter'};
  const movementButtons = CASH_MOVEMENT_KINDS.map(kind => (
    <Button
      key={kind}
      icon={ENTRY_ICONS[kind]}
      onClick={() => openEntryForm(kind)}>
      {t(`entries.${kind}`)}
    </Button>
  ));
  const countButton = nextCountKind && (
    <Button
      variant="primary"
      icon={ENTRY_ICONS[nextCountKind]}
      onClick={() => openEntryForm(nextCountKind)}>
      {t(`forms.${nextCountKind}.title`)}
    </Button>
  );

  return (
    <>
      {shift ? (
        <ShiftSummaryPage
          {...pageProps}
          shift={shift}
          actions={
            <>
              {!shift.closedAt && movementButtons}
              {countButton}
            </>
          }
        />
      ) : (
        <Page {...pageProps}>
          <Card>
            <EmptyState
              {...emptyState}
              icon={IoCashOutline}
              action={countButton}
            />
          </Card>
        </Page>
      )}
      {entryForm && <ShiftEntryDialog {...entryForm} />}
    </>
  );
}
