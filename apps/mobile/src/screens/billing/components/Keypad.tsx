import {radii, sizes} from '@counterfoil/client/theme';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Column, Icon, Row, Touchable} from '../../../components';
import {createThemedStyles} from '../../../context/ThemeContext';

const BACKSPACE = 'backspace';
const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', BACKSPACE],
];
const PARTIAL_AMOUNT = /^\d{1,9}(\.\d{0,2})?$/;

interface KeypadProps {
  text: string;
  onChangeText: (text: string) => void;
}

/** Ignores a key that would not leave the start of a valid amount. */
function applyKey(text: string, key: string): string {
  if (key === BACKSPACE) {
    return text.slice(0, -1);
  }
  const nextText = `0${text}${key}`.replace(/^0+(?=\d)/, '');
  return PARTIAL_AMOUNT.test(nextText) ? nextText : text;
}

export function Keypad({text, onChangeText}: KeypadProps): ReactElement {
  const {t} = useTranslation('billing');
  const styles = useStyles();
  return (
    <Column gap="xs">
      {KEY_ROWS.map(keys => (
        <Row key={keys[0]} gap="xs">
          {keys.map(key => (
            <Touchable
              key={key}
              aria-label={key === BACKSPACE ? t('payment.backspace') : key}
              onPress={() => onChangeText(applyKey(text, key))}
              style={styles.key}>
              {key === BACKSPACE ? (
                <Icon name="backspace-outline" size={24} />
              ) : (
                <AppText variant="title">{key}</AppText>
              )}
            </Touchable>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  key: {
    flex: 1,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
