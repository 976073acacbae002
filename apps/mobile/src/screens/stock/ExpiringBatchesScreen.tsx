import {useFormatters} from '@counterfoil/client/features/formatting';
import {useDescribeBatch} from '@counterfoil/client/features/items';
import {
  EXPIRY_WINDOWS,
  useExpiringBatches,
  type ExpiryWindow,
} from '@counterfoil/client/features/stock';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Badge,
  Card,
  Chip,
  ChipGroup,
  Column,
  ErrorBanner,
  List,
  Row,
  Screen,
  useConfirm,
  useToast,
} from '../../components';

export function ExpiringBatchesScreen(): ReactElement {
  const {t} = useTranslation(['stock', 'items']);
  const {formatQty} = useFormatters();
  const describeBatch = useDescribeBatch();
  const [expiryWindow, setExpiryWindow] = useState<ExpiryWindow>(
    EXPIRY_WINDOWS[0],
  );
  const {rows, windowOptions, getBadge, writeOff, writeOffError} =
    useExpiringBatches(expiryWindow, {
      confirm: useConfirm(),
      showToast: useToast(),
    });

  return (
    <Screen
      title={t('items:tools.expiring')}
      scroll={false}
      toolbar={
        <>
          <ChipGroup
            options={windowOptions}
            value={expiryWindow}
            onChange={setExpiryWindow}
          />
          <ErrorBanner error={writeOffError} />
        </>
      }>
      <List
        data={rows}
        keyExtractor={batch => batch.key}
        empty={{
          icon: 'hourglass-outline',
          tone: 'success',
          title: t('expiring.emptyTitle'),
          message: t('expiring.emptyMessage'),
        }}
        renderItem={({item: batch}) => (
          <Card>
            <Row align="flex-start">
              <Column flex gap="xs">
                <AppText variant="strong">{batch.item.name}</AppText>
                <AppText variant="caption">{describeBatch(batch)}</AppText>
              </Column>
              <AppText variant="strong">
                {formatQty(batch.qty, batch.item.unit)}
              </AppText>
            </Row>
            <Row wrap gap="xs" justify="space-between">
              <Badge {...getBadge(batch)} />
              {writeOff && (
                <Chip
                  icon="trash-outline"
                  label={t('expiring.writeOff')}
                  onPress={() => writeOff(batch)}
                />
              )}
            </Row>
          </Card>
        )}
      />
    </Screen>
  );
}
