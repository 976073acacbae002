import {spacing} from '@counterfoil/client/theme';
import {memo, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createThemedStyles} from '../context/ThemeContext';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {Column, Row} from './layout';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  onBack?: () => void;
}

export const Header = memo(function Header({
  title,
  subtitle,
  actions,
  onBack,
}: HeaderProps): ReactElement {
  const {t} = useTranslation('common');
  const styles = useStyles();
  return (
    <Row gap="sm" style={styles.header}>
      {onBack && (
        <IconButton
          icon="arrow-back"
          label={t('actions.back')}
          onPress={onBack}
        />
      )}
      <View style={[styles.accentBar, onBack && styles.accentBarAfterButton]} />
      <Column flex gap="none">
        <AppText
          role="heading"
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={1.15}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {actions}
    </Row>
  );
});

const useStyles = createThemedStyles(colors => ({
  header: {
    minHeight: 68,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  accentBar: {
    width: 4,
    height: 16,
    borderRadius: 2,
    backgroundColor: colors.accent,
  },
  accentBarAfterButton: {marginLeft: spacing.xs},
}));
