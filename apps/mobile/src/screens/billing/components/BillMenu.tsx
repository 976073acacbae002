import {
  useCartCommands,
  type CartCommand,
  type CartFormName,
} from '@counterfoil/client/features/cart';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  BottomSheet,
  IconButton,
  ListRow,
  RowGroup,
  type IconName,
} from '../../../components';
import {ORDER_ICONS} from '../orderIcons';
import {useBillActions} from '../useBillActions';
import {BillDiscountSheet} from './BillDiscountSheet';
import {CounterLinks} from './CounterLinks';
import {OrderSheet} from './OrderSheet';

const COMMAND_ICONS: Record<CartCommand['name'], IconName> = {
  ...ORDER_ICONS,
  discount: 'pricetag-outline',
  clear: 'trash-outline',
};

export function BillMenu(): ReactElement {
  const {t} = useTranslation('billing');
  const [sheet, setSheet] = useState<CartFormName | 'menu' | null>(null);
  const commands = useCartCommands(useBillActions(), setSheet);
  const closeSheet = (): void => setSheet(null);

  function renderSheet(name: CartFormName | 'menu'): ReactElement {
    if (name === 'discount') {
      return <BillDiscountSheet onClose={closeSheet} />;
    }
    if (name !== 'menu') {
      return <OrderSheet kind={name} onClose={closeSheet} />;
    }
    return (
      <BottomSheet title={t('menu')} onClose={closeSheet}>
        <RowGroup>
          {commands.map(command => (
            <ListRow
              key={command.name}
              icon={COMMAND_ICONS[command.name]}
              tone={command.name === 'clear' ? 'danger' : 'accent'}
              title={command.label}
              disabled={!command.isEnabled}
              onPress={() => {
                closeSheet();
                command.run();
              }}
            />
          ))}
        </RowGroup>
        <CounterLinks onNavigate={closeSheet} />
      </BottomSheet>
    );
  }

  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        label={t('menu')}
        onPress={() => setSheet('menu')}
      />
      {sheet && renderSheet(sheet)}
    </>
  );
}
