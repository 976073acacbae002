import {
  customerChanged,
  selectCartCustomer,
} from '@counterfoil/client/features/cart';
import {useAppDispatch, useAppSelector} from '@counterfoil/client/store';
import {radii, sizes, spacing} from '@counterfoil/client/theme';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Icon, IconButton, Row, Touchable} from '../../../components';
import {createThemedStyles} from '../../../context/ThemeContext';
import {useCustomerChooser} from '../useCustomerChooser';

export function CustomerButton(): ReactElement {
  const {t} = useTranslation('billing');
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const chooseCustomer = useCustomerChooser();
  const customer = useAppSelector(selectCartCustomer);
  return (
    <Row flex gap="none" style={[styles.box, customer && styles.boxWithName]}>
      <Touchable onPress={chooseCustomer} style={styles.button}>
        {!customer && (
          <Icon name="person-add-outline" size={18} color="accentText" />
        )}
        <AppText
          variant={customer ? 'captionStrong' : 'strong'}
          numberOfLines={customer ? 2 : 1}
          color={customer ? 'text' : 'accentText'}>
          {customer?.name ?? t('customer.choose')}
        </AppText>
      </Touchable>
      {customer && (
        <IconButton
          variant="plain"
          icon="close-circle"
          color="secondaryText"
          label={t('customer.remove')}
          onPress={() => dispatch(customerChanged(null))}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  boxWithName: {minWidth: 132},
  box: {
    minWidth: 112,
    borderRadius: radii.control,
    backgroundColor: colors.card,
    boxShadow: `inset 0 0 0 1px ${colors.border}`,
  },
  button: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
  },
}));
