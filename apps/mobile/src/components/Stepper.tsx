import {radii} from '@counterfoil/client/theme';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {createThemedStyles} from '../context/ThemeContext';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {Row} from './layout';

interface StepperProps {
  /** Names what is counted in the buttons' accessibility labels. */
  name: string;
  value: string;
  onDecrement: () => void;
  onIncrement: () => void;
  canDecrement?: boolean;
  canIncrement?: boolean;
}

export function Stepper({
  name,
  value,
  onDecrement,
  onIncrement,
  canDecrement = true,
  canIncrement = true,
}: StepperProps): ReactElement {
  const {t} = useTranslation('common');
  const styles = useStyles();
  return (
    <Row gap="none" justify="space-between" style={styles.stepper}>
      <IconButton
        variant="plain"
        icon="remove"
        label={t('actions.decrease', {name})}
        disabled={!canDecrement}
        onPress={onDecrement}
      />
      <AppText variant="strong" align="center" style={styles.value}>
        {value}
      </AppText>
      <IconButton
        variant="plain"
        icon="add"
        label={t('actions.increase', {name})}
        disabled={!canIncrement}
        onPress={onIncrement}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  stepper: {borderRadius: radii.control, backgroundColor: colors.raised},
  value: {minWidth: 24},
}));
