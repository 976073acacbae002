import {
  lineQtyStepped,
  lineRemoved,
  useLineText,
} from '@counterfoil/client/features/cart';
import {useAppDispatch} from '@counterfoil/client/store';
import {spacing} from '@counterfoil/client/theme';
import type {PricedLine} from '@counterfoil/domain/cart';
import {compareDecimals, toDecimal} from '@counterfoil/domain/money';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  AppText,
  Badge,
  Column,
  Row,
  RowGroup,
  Stepper,
  Touchable,
} from '../../../components';

interface LineCardProps {
  line: PricedLine;
  onEdit: (lineId: string) => void;
}

export const LineCard = memo(function LineCard({
  line,
  onEdit,
}: LineCardProps): ReactElement {
  const {t} = useTranslation('billing');
  const dispatch = useAppDispatch();
  const {qty, unitPrice, tax, total, notes, flags} = useLineText(line);
  const {id: lineId, name} = line;
  const isLastUnit = compareDecimals(line.qty, '1') <= 0;

  return (
    <RowGroup>
      <Row gap="none" align="stretch">
        <Touchable
          accessibilityHint={t('line.edit', {name})}
          onPress={() => onEdit(lineId)}
          style={styles.details}>
          <AppText variant="strong" numberOfLines={2}>
            {name}
          </AppText>
          <Column gap="none">
            <AppText variant="caption">{`${qty} × ${unitPrice}`}</AppText>
            {tax && <AppText variant="caption">{t('line.tax', tax)}</AppText>}
            {notes !== '' && <AppText variant="caption">{notes}</AppText>}
          </Column>
          {flags.map(flag => (
            <Badge key={flag.label} {...flag} icon="warning" />
          ))}
        </Touchable>
        <Column
          gap="xs"
          align="flex-end"
          justify="space-between"
          style={styles.amounts}>
          <AppText variant="strong">{total}</AppText>
          <Stepper
            name={name}
            value={toDecimal(line.qty)}
            onDecrement={() =>
              dispatch(
                isLastUnit
                  ? lineRemoved(lineId)
                  : lineQtyStepped({lineId, step: '-1'}),
              )
            }
            onIncrement={() => dispatch(lineQtyStepped({lineId, step: '1'}))}
          />
        </Column>
      </Row>
    </RowGroup>
  );
});

const styles = StyleSheet.create({
  details: {
    flex: 1,
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
  },
  amounts: {padding: spacing.md, paddingLeft: spacing.sm},
});
