import {useShiftView} from '@counterfoil/client/features/shifts';
import type {ShiftDetail} from '@counterfoil/domain/shifts';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Card,
  KeyValueRows,
  ListRow,
  RowGroup,
  Section,
} from '../../../components';
import {useAppNavigation} from '../../../navigation';
import {ENTRY_ICONS} from '../entryIcons';
import {ShiftHeadline} from './ShiftHeadline';
import {ShiftOutputActions} from './ShiftOutputActions';

interface ShiftSummaryProps {
  shift: ShiftDetail;
  /** Shown below the headline. Printing and sharing then move to the end. */
  entryActions?: ReactNode;
}

export function ShiftSummary({
  shift,
  entryActions,
}: ShiftSummaryProps): ReactElement {
  const {t} = useTranslation('shifts');
  const navigation = useAppNavigation();
  const view = useShiftView(shift);
  const outputActions = <ShiftOutputActions getContent={view.getContent} />;
  return (
    <>
      <ShiftHeadline view={view} />
      {entryActions || outputActions}
      <Section title={t('sections.cash')}>
        <Card>
          <KeyValueRows rows={view.drawerRows} />
        </Card>
      </Section>
      <Section title={t('figures.sales')}>
        <Card>
          <KeyValueRows rows={view.salesRows} />
        </Card>
      </Section>
      {view.modes.length > 0 && (
        <Section title={t('sections.modes')}>
          <RowGroup>
            {view.modes.map(({id, ...row}) => (
              <ListRow key={id} {...row} />
            ))}
          </RowGroup>
        </Section>
      )}
      <Section title={t('sections.entries')}>
        <RowGroup>
          {view.entries.map(({id, kind, ...row}) => (
            <ListRow key={id} {...row} icon={ENTRY_ICONS[kind]} />
          ))}
        </RowGroup>
      </Section>
      {view.cancelledBills.length > 0 && (
        <Section title={t('sections.cancelled')}>
          <RowGroup>
            {view.cancelledBills.map(({id, ...row}) => (
              <ListRow
                key={id}
                {...row}
                onPress={() => navigation.navigate('BillDetail', {billId: id})}
              />
            ))}
          </RowGroup>
          <AppText variant="caption">{t('cancelledHint')}</AppText>
        </Section>
      )}
      {entryActions ? outputActions : null}
    </>
  );
}
