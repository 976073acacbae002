import {useDraftLine} from '@counterfoil/client/features/purchases';
import type {DraftLine} from '@counterfoil/domain/purchases';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, ListRow} from '../../../components';
import {useAppNavigation} from '../../../navigation';

export const DraftLineRow = memo(function DraftLineRow({
  line,
}: {
  line: DraftLine;
}): ReactElement {
  const {t} = useTranslation('purchases');
  const navigation = useAppNavigation();
  const {name, description, total, reminder} = useDraftLine(line);
  const notice = total ? reminder : t('line.incomplete');
  return (
    <ListRow
      title={name}
      subtitle={description}
      value={total}
      onPress={() => navigation.navigate('PurchaseLine', {lineId: line.id})}>
      {notice ? (
        <Badge tone={total ? 'warning' : 'danger'} label={notice} />
      ) : null}
    </ListRow>
  );
});
