import type {ItemTool} from '@counterfoil/client/features/items';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet, ListRow, RowGroup} from '../../../components';
import {useAppNavigation} from '../../../navigation';

const TOOL_TARGETS = {
  purchases: {screen: 'Purchases', icon: 'cart-outline'},
  suppliers: {screen: 'Suppliers', icon: 'business-outline'},
  stockCount: {screen: 'StockCount', icon: 'clipboard-outline'},
  expiring: {screen: 'ExpiringBatches', icon: 'hourglass-outline'},
  serialNumbers: {
    screen: 'SerialNumberLookup',
    icon: 'shield-checkmark-outline',
  },
  labels: {screen: 'Labels', icon: 'pricetags-outline'},
  taxRateChange: {screen: 'TaxRateChange', icon: 'swap-horizontal-outline'},
  import: {screen: 'Import', icon: 'cloud-upload-outline'},
} as const;

interface ItemToolsSheetProps {
  tools: ItemTool[];
  onClose: () => void;
}

export function ItemToolsSheet({
  tools,
  onClose,
}: ItemToolsSheetProps): ReactElement {
  const {t} = useTranslation('items');
  const navigation = useAppNavigation();
  return (
    <BottomSheet title={t('tools.title')} onClose={onClose}>
      <RowGroup>
        {tools.map(tool => (
          <ListRow
            key={tool}
            icon={TOOL_TARGETS[tool].icon}
            title={t(`tools.${tool}`)}
            onPress={() => {
              onClose();
              navigation.navigate(TOOL_TARGETS[tool].screen);
            }}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
