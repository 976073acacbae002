import {useItemSearch} from '@counterfoil/client/features/catalog';
import {joinDetails} from '@counterfoil/client/features/formatting';
import type {ReturnPeriod} from '@counterfoil/domain/gstReturns';
import type {Item} from '@counterfoil/domain/schemas';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Combobox, TwoLineCell} from '../../ui';
import {FixDialog} from './FixDialog';

const OPTION_COUNT = 8;

export function HsnCorrectionCard({
  period,
}: {
  period: ReturnPeriod;
}): ReactElement {
  const {t} = useTranslation(['gst', 'common']);
  const [query, setQuery] = useState('');
  const [item, setItem] = useState<Item | null>(null);
  const {rows} = useItemSearch(query, {pageSize: OPTION_COUNT});

  function selectItem(selected: Item): void {
    setQuery('');
    setItem(selected);
  }

  return (
    <Card
      title={t('findings.wrongHsn.title')}
      description={t('findings.wrongHsn.advice')}>
      <Combobox
        label={t('findings.wrongHsn.search')}
        query={query}
        options={query.trim() ? rows : []}
        getOptionKey={({id}) => id}
        emptyMessage={t('common:states.noMatches')}
        onQueryChange={setQuery}
        onSelect={selectItem}
        className="max-w-md"
        renderOption={({name, code, hsn}) => (
          <TwoLineCell
            primary={name}
            secondary={joinDetails([
              code,
              hsn ? `${t('columns.hsn')} ${hsn}` : t('gstr1.noHsn'),
            ])}
          />
        )}
      />
      {item && (
        <FixDialog
          fix={{kind: 'wrongHsn', item, period}}
          onClose={() => setItem(null)}
        />
      )}
    </Card>
  );
}
