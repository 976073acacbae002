import {selectHasCashDrawer} from '@counterfoil/client/features/shifts';
import {useAppSelector} from '@counterfoil/client/store';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, RowGroup} from '../../../components';
import {useAppNavigation} from '../../../navigation';

export function CounterLinks({
  onNavigate,
}: {
  onNavigate: () => void;
}): ReactElement {
  const {t} = useTranslation(['returns', 'shifts']);
  const navigation = useAppNavigation();
  const hasCashDrawer = useAppSelector(selectHasCashDrawer);

  function openScreen(name: 'Returns' | 'CashDrawer'): void {
    onNavigate();
    navigation.navigate(name);
  }

  return (
    <RowGroup>
      <ListRow
        icon="arrow-undo-outline"
        title={t('title')}
        onPress={() => openScreen('Returns')}
      />
      {hasCashDrawer && (
        <ListRow
          icon="cash-outline"
          title={t('shifts:drawer')}
          onPress={() => openScreen('CashDrawer')}
        />
      )}
    </RowGroup>
  );
}
