import {sizes} from '@counterfoil/client/theme';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {InputBox} from './fields/InputBox';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Row} from './layout';

const MAX_QUERY_LENGTH = 200;

interface SearchBarProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
  onSubmit?: () => void;
  /** Adds the scan button. */
  onScan?: () => void;
  autoFocus?: boolean;
}

export function SearchBar({
  onSubmit,
  onScan,
  ...inputProps
}: SearchBarProps): ReactElement {
  const {t} = useTranslation('common');
  return (
    <Row gap="sm">
      <InputBox
        {...inputProps}
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        onSubmitEditing={() => onSubmit?.()}
        boxStyle={styles.box}
        leading={<Icon name="search" size={18} color="secondaryText" />}
        trailing={
          inputProps.value !== '' && (
            <IconButton
              variant="plain"
              icon="close-circle"
              color="secondaryText"
              label={t('actions.clear')}
              onPress={() => inputProps.onChangeText('')}
            />
          )
        }
      />
      {onScan && (
        <IconButton
          variant="filled"
          icon="barcode-outline"
          label={t('actions.scan')}
          onPress={onScan}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    height: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingRight: 0,
  },
});
