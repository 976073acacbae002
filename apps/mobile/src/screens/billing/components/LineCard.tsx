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
  hasStepper: boolean;
  onEdit: (lineId: string) => void;
}

/** Decreasing the last unit removes the line. */
function LineStepper({line}: Pick<LineCardProps, 'line'>): ReactElement {
  const dispatch = useAppDispatch();
  const {id: lineId, name, qty} = line;
  return (
    <Stepper
      name={name}
      value={toDecimal(qty)}
      onDecrement={() =>
        dispatch(
          compareDecimals(qty, '1') <= 0
            ? lineRemoved(lineId)
            : lineQtyStepped({lineId, step: '-1'}),
        )
      }
      onIncrement={() => dispatch(lineQtyStepped({lineId, step: '1'}))}
    />
  );
}

export const LineCard = memo(function LineCard({
  line,
  hasStepper,
  onEdit,
}: LineCardProps): ReactElement {
  const {t} = useTranslation('billing');
  const {pricing, total, notes, flags} = useLineText(line);
  const totalText = (
    <AppText variant="strong" style={styles.total}>
      {total}
    </AppText>
  );

  return (
    <RowGroup>
      <Row gap="none" align="stretch">
        <Touchable
          accessibilityHint={t('line.edit', {name: line.name})}
          onPress={() => onEdit(line.id)}
          style={[styles.details, hasStepper && styles.detailsBesideStepper]}>
          <Row align="flex-start" justify="space-between">
            <AppText variant="strong">{line.name}</AppText>
            {!hasStepper && totalText}
          </Row>
          <AppText variant="caption">
            {notes ? `${pricing}\u00a0· ${notes}` : pricing}
          </AppText>
          {flags.map(flag => (
            <Badge key={flag.label} {...flag} icon="warning" />
          ))}
        </Touchable>
        {hasStepper && (
          <Column
            gap="xs"
            align="flex-end"
            justify="space-between"
            style={styles.amounts}>
            {totalText}
            <LineStepper line={line} />
          </Column>
        )}
      </Row>
    </RowGroup>
  );
});

const VERTICAL_PADDING = 10;

const styles = StyleSheet.create({
  details: {
    flex: 1,
    gap: 2,
    paddingVertical: VERTICAL_PADDING,
    paddingHorizontal: spacing.lg,
  },
  detailsBesideStepper: {paddingRight: spacing.sm},
  total: {flexShrink: 0},
  amounts: {paddingVertical: VERTICAL_PADDING, paddingRight: spacing.lg},
});
