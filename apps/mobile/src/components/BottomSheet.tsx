import {radii, spacing} from '@counterfoil/client/theme';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {BACKDROP_COLOR, createThemedStyles} from '../context/ThemeContext';
import {AppText} from './AppText';
import {FeedbackOutlet} from './feedback/FeedbackProvider';
import {useConfirmDiscard} from './feedback/useDiscardGuard';
import {IconButton} from './IconButton';
import {Row} from './layout';

interface BottomSheetProps {
  title: string;
  onClose: () => void;
  /** Asks before a dismissal discards what was typed. */
  isDirty?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** A modal sheet that is open while it is mounted. */
export function BottomSheet({
  title,
  onClose,
  isDirty,
  footer,
  children,
}: BottomSheetProps): ReactElement {
  const {t} = useTranslation('common');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const confirmDiscard = useConfirmDiscard();

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={requestClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.backdrop, {paddingTop: insets.top + spacing.xl}]}>
        <Pressable
          accessible={false}
          style={StyleSheet.absoluteFill}
          onPress={requestClose}
        />
        <View style={[styles.sheet, {paddingBottom: insets.bottom}]}>
          <Row justify="space-between" style={styles.header}>
            <AppText role="heading" variant="heading" numberOfLines={2}>
              {title}
            </AppText>
            <IconButton
              variant="plain"
              icon="close"
              label={t('actions.close')}
              onPress={requestClose}
            />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer ? (
            <View style={[styles.content, styles.footer]}>{footer}</View>
          ) : null}
        </View>
      </KeyboardAvoidingView>
      <FeedbackOutlet />
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  backdrop: {
    flex: 1,
    justifyContent: 'flex-end',
    backgroundColor: BACKDROP_COLOR,
  },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  header: {padding: spacing.sm, paddingLeft: spacing.lg + spacing.xs},
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  footer: {gap: spacing.sm, paddingTop: spacing.xs},
}));
