import {useFormatters} from '@counterfoil/client/features/formatting';
import {selectIsOwner} from '@counterfoil/client/features/session';
import {useAppSelector} from '@counterfoil/client/store';
import {
  sumTaxAmounts,
  SUPPLY_SECTIONS,
  type Gstr1,
  type ReturnPeriod,
  type TaxAmounts,
} from '@counterfoil/domain/gstReturns';
import {isZero} from '@counterfoil/domain/money';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoArrowBack} from 'react-icons/io5';
import {useUrlChoice} from '../../hooks/urlState';
import {Button, Card, DataTable} from '../../ui';
import {HsnCorrectionCard} from './HsnCorrectionCard';
import {SectionTable, type Section} from './SectionTable';
import {useAmountColumns} from './useAmountColumns';

const HSN_SECTIONS = ['hsnB2b', 'hsnB2c'] as const;
const SECTION_CHOICES = [
  'all',
  ...SUPPLY_SECTIONS,
  ...HSN_SECTIONS,
  'series',
] as const;

interface SectionListProps {
  label: string;
  rows: (Partial<TaxAmounts> & {section: Section; recordCount: number})[];
  total?: TaxAmounts;
  onSelect: (section: Section) => void;
}

function SectionList({
  label,
  rows,
  total,
  onSelect,
}: SectionListProps): ReactElement {
  const {t} = useTranslation(['gst', 'common']);
  const {formatCount} = useFormatters();
  return (
    <DataTable
      label={label}
      rows={rows}
      empty={null}
      getRowKey={row => row.section}
      onRowClick={row => onSelect(row.section)}
      columns={[
        {
          id: 'section',
          header: label,
          renderCell: ({section}) => (
            <span className="block wrap-anywhere whitespace-normal max-sm:text-xs">
              <span className="block text-accent-text">
                {t(`sections.${section}.title`)}
              </span>
              <span className="block text-xs font-normal text-secondary max-sm:hidden">
                {t(`sections.${section}.description`)}
              </span>
            </span>
          ),
          total: total && t('common:fields.total'),
        },
        {
          id: 'recordCount',
          header: t('columns.recordCount'),
          isNumeric: true,
          width: 100,
          hideBelow: 'sm',
          renderCell: row => formatCount(row.recordCount),
        },
        ...useAmountColumns(total),
      ]}
    />
  );
}

export function Gstr1Tab({
  period,
  gstr1,
  isLocked,
}: {
  period: ReturnPeriod;
  gstr1: Gstr1;
  isLocked: boolean;
}): ReactElement {
  const {t} = useTranslation('gst');
  const {formatMoney} = useFormatters();
  const [section, setSection] = useUrlChoice('section', SECTION_CHOICES);
  const canCorrectHsn =
    useAppSelector(selectIsOwner) &&
    !isLocked &&
    HSN_SECTIONS.some(name => name === section);

  if (section !== 'all') {
    return (
      <>
        {canCorrectHsn && <HsnCorrectionCard period={period} />}
        <Card
          isPadded={false}
          title={t(`sections.${section}.title`)}
          description={t(`sections.${section}.description`)}
          actions={
            <Button icon={IoArrowBack} onClick={() => setSection('all')}>
              {t('gstr1.allSections')}
            </Button>
          }>
          <SectionTable period={period} section={section} gstr1={gstr1} />
        </Card>
      </>
    );
  }
  return (
    <>
      <SectionList
        label={t('gstr1.sales')}
        rows={gstr1.sections}
        total={gstr1.total}
        onSelect={setSection}
      />
      <SectionList
        label={t('gstr1.summaries')}
        rows={[
          ...HSN_SECTIONS.map(name => ({
            section: name,
            recordCount: gstr1[name].length,
            ...sumTaxAmounts(gstr1[name]),
          })),
          {section: 'series', recordCount: gstr1.series.length},
        ]}
        onSelect={setSection}
      />
      {!isZero(gstr1.roundingDifference) && (
        <p className="text-secondary">
          {t('gstr1.rounding', {amount: formatMoney(gstr1.roundingDifference)})}
        </p>
      )}
    </>
  );
}
