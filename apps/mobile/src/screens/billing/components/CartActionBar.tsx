import {useCartStatus, type OrderKind} from '@counterfoil/client/features/cart';
import {spacing} from '@counterfoil/client/theme';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Chip} from '../../../components';
import {ORDER_ICONS} from '../orderIcons';
import {useBillActions} from '../useBillActions';
import {BillDiscountSheet} from './BillDiscountSheet';
import {OrderSheet} from './OrderSheet';

export function CartActionBar(): ReactElement {
  const {t} = useTranslation(['billing', 'orders']);
  const {availableOrderKinds} = useCartStatus();
  const {clearBill} = useBillActions();
  const [sheet, setSheet] = useState<OrderKind | 'discount' | null>(null);
  const closeSheet = (): void => setSheet(null);

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.bar}
        contentContainerStyle={styles.chips}>
        <Chip
          icon="pricetag-outline"
          label={t('discount.title')}
          onPress={() => setSheet('discount')}
        />
        {availableOrderKinds.map(kind => (
          <Chip
            key={kind}
            icon={ORDER_ICONS[kind]}
            label={t(`orders:${kind}.action`)}
            onPress={() => setSheet(kind)}
          />
        ))}
        <Chip icon="trash-outline" label={t('clear')} onPress={clearBill} />
      </ScrollView>
      {sheet === 'discount' && <BillDiscountSheet onClose={closeSheet} />}
      {sheet && sheet !== 'discount' && (
        <OrderSheet kind={sheet} onClose={closeSheet} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // A chip's touch target is taller than its outline, which already separates it from the first line.
  bar: {flexGrow: 0, marginHorizontal: -spacing.lg, marginBottom: -spacing.sm},
  chips: {gap: spacing.sm, paddingHorizontal: spacing.lg},
});
