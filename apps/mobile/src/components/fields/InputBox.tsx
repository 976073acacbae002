import {useState, type ReactElement, type ReactNode, type Ref} from 'react';
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {useFieldStyles} from './FieldFrame';

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
  boxStyle?: StyleProp<ViewStyle>;
}

export function InputBox({
  leading,
  trailing,
  isInvalid,
  boxStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactElement {
  const styles = useFieldStyles();
  const {colors, isDark} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        boxStyle,
      ]}>
      {leading}
      <TextInput
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.accentText}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        {...inputProps}
        style={[
          styles.value,
          styles.input,
          inputProps.multiline && styles.multiline,
          style,
        ]}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {trailing}
    </View>
  );
}
