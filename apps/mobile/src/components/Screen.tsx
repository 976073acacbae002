import {spacing} from '@counterfoil/client/theme';
import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '../context/ThemeContext';
import {Header, type HeaderProps} from './Header';

interface ScreenProps extends Partial<HeaderProps> {
  /** Fixed below the header: a search bar, filters or a banner. */
  toolbar?: ReactNode;
  /** Fixed above the keyboard and the home indicator: the main action. */
  footer?: ReactNode;
  /** When false, the body has no padding and its child, such as a List, scrolls itself. */
  scroll?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  actions,
  onBack,
  toolbar,
  footer,
  scroll = true,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const route = useRoute();
  const isStackRoot = useNavigationState(
    state => state.routes[0]?.key === route.key,
  );
  const isInTab = navigation.getParent() !== undefined;
  const bottomInset = isInTab && isStackRoot ? 0 : insets.bottom;
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingBottom: bottomInset,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}>
      <View style={[styles.body, safeAreaPadding]}>
        {title !== undefined && (
          <Header
            title={title}
            subtitle={subtitle}
            actions={actions}
            onBack={onBack ?? (isStackRoot ? undefined : navigation.goBack)}
          />
        )}
        {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.body}
            contentContainerStyle={styles.scrollContent}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  body: {flex: 1},
  toolbar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.lg,
    padding: spacing.lg,
    paddingTop: spacing.xs,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
