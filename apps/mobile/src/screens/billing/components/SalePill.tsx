import {
  selectCartLineCount,
  useAmountDue,
  useCartStatus,
} from '@counterfoil/client/features/cart';
import {useAppSelector} from '@counterfoil/client/store';
import {radii, spacing} from '@counterfoil/client/theme';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Button, Column, Row, type Action} from '../../../components';
import {
  createThemedStyles,
  FLOATING_SHADOW,
} from '../../../context/ThemeContext';

/** Shows the amount due beside the screen's main action. */
export function SalePill(action: Action & {isLoading?: boolean}): ReactElement {
  const {t} = useTranslation('billing');
  const styles = useStyles();
  const count = useAppSelector(selectCartLineCount);
  const {label, value} = useAmountDue();
  // In an exchange, only the label says whether the amount is paid or refunded.
  const isExchange = useCartStatus().exchangeText !== null;
  return (
    <Row gap="sm" style={styles.pill}>
      <Column flex gap="none" accessible aria-label={`${label}: ${value}`}>
        <AppText variant="caption" numberOfLines={2}>
          {count > 0 && !isExchange ? t('itemCount', {count}) : label}
        </AppText>
        <AppText variant="figure" numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </AppText>
      </Column>
      <Button {...action} style={styles.button} />
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  pill: {
    padding: spacing.sm,
    paddingLeft: spacing.lg + spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: FLOATING_SHADOW,
  },
  button: {minWidth: 132, maxWidth: '58%', borderRadius: radii.card},
}));
