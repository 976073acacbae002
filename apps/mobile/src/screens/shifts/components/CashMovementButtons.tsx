import {spacing} from '@counterfoil/client/theme';
import type {ShiftEntryKind} from '@counterfoil/domain/schemas';
import {CASH_MOVEMENT_KINDS} from '@counterfoil/domain/shifts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Card, Icon, Row} from '../../../components';
import {ENTRY_ICONS} from '../entryIcons';

export function CashMovementButtons({
  onSelect,
}: {
  onSelect: (kind: ShiftEntryKind) => void;
}): ReactElement {
  const {t} = useTranslation('shifts');
  return (
    <Row gap="sm" align="stretch">
      {CASH_MOVEMENT_KINDS.map(kind => (
        <Card key={kind} style={styles.button} onPress={() => onSelect(kind)}>
          <Icon name={ENTRY_ICONS[kind]} size={24} color="accentText" />
          <AppText variant="captionStrong" align="center">
            {t(`entries.${kind}`)}
          </AppText>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});
