import type {PaymentField} from '@counterfoil/client/features/cart';
import {useFormatters} from '@counterfoil/client/features/formatting';
import {radii, sizes, spacing} from '@counterfoil/client/theme';
import type {ReactElement} from 'react';
import {AppText, Chip, Column, Row, Touchable} from '../../../components';
import {createThemedStyles} from '../../../context/ThemeContext';

interface PaymentAmountsProps {
  fields: PaymentField[];
  /** The field that the keypad edits. */
  activeField: PaymentField;
  onActivate: (field: PaymentField) => void;
}

export function PaymentAmounts({
  fields,
  activeField,
  onActivate,
}: PaymentAmountsProps): ReactElement {
  const styles = useStyles();
  const {currencySymbol, formatMoney} = useFormatters();
  return (
    <Column gap="xs">
      <Row gap="xs" align="stretch">
        {fields.map(field => (
          <Touchable
            key={field.mode}
            aria-label={`${field.label}: ${currencySymbol}${field.text || '0'}`}
            aria-selected={field === activeField}
            onPress={() => onActivate(field)}
            style={[styles.field, field === activeField && styles.activeField]}>
            <AppText variant="label" color="accentText" numberOfLines={1}>
              {field.label}
            </AppText>
            <AppText
              variant={fields.length > 1 ? 'strong' : 'figure'}
              color={field.text ? 'text' : 'secondaryText'}
              numberOfLines={1}
              adjustsFontSizeToFit>
              {currencySymbol + (field.text || field.placeholder)}
            </AppText>
          </Touchable>
        ))}
      </Row>
      <Row wrap gap="sm" justify="center">
        {activeField.suggestions.map(amount => (
          <Chip
            key={amount}
            label={formatMoney(amount)}
            isSelected={amount === activeField.text}
            onPress={() => activeField.setText(amount)}
          />
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {
    flex: 1,
    minHeight: sizes.field,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  activeField: {borderColor: colors.accentText},
}));
