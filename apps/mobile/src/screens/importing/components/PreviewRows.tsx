import type {PreviewTable} from '@counterfoil/client/features/importing';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, ListRow, RowGroup, Section} from '../../../components';

export function PreviewRows({table}: {table: PreviewTable}): ReactElement {
  const {t} = useTranslation('importing');
  const detailColumns = table.columns.filter(
    ({field}) => field !== 'name' && field !== 'price',
  );
  return (
    <Section title={t('review.preview')}>
      <RowGroup>
        {table.rows.length === 0 && (
          <ListRow
            title={t('review.noRows')}
            subtitle={t('review.noRowsHint')}
          />
        )}
        {table.rows.map(({rowNumber, outcomeLabel, getText}) => (
          <ListRow
            key={rowNumber}
            title={getText('name')}
            subtitle={detailColumns
              .filter(({field}) => getText(field))
              .map(({field, label}) => `${label} ${getText(field)}`)
              .join(' · ')}
            value={getText('price') || undefined}
            trailing={<Badge label={outcomeLabel} />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
