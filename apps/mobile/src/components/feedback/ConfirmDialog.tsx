import type {ConfirmPrompt} from '@counterfoil/client/features/prompts';
import {spacing} from '@counterfoil/client/theme';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, ScrollView, StyleSheet} from 'react-native';
import {BACKDROP_COLOR} from '../../context/ThemeContext';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Card} from '../Card';
import {Column} from '../layout';

export interface ConfirmDialogProps extends ConfirmPrompt {
  onResolve: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onResolve,
}: ConfirmDialogProps): ReactElement {
  const {t} = useTranslation('common');
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => onResolve(false)}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.backdrop}
        contentContainerStyle={styles.content}>
        <Card style={styles.dialog}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText color="secondaryText">{message}</AppText>
          <Column gap="xs" style={styles.buttons}>
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => onResolve(true)}
            />
            <Button
              variant="ghost"
              label={cancelLabel ?? t('actions.cancel')}
              onPress={() => onResolve(false)}
            />
          </Column>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {backgroundColor: BACKDROP_COLOR},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    padding: spacing.xl,
    paddingBottom: spacing.md,
  },
  buttons: {marginTop: spacing.md},
});
