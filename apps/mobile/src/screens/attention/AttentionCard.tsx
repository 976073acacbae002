import type {
  AttentionAction,
  AttentionGroup,
  AttentionTopic,
} from '@counterfoil/client/features/attention';
import {sizes, spacing} from '@counterfoil/client/theme';
import {Fragment, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  AppText,
  Badge,
  Button,
  Card,
  Column,
  Divider,
  IconBox,
  Row,
  type IconName,
} from '../../components';

const TOPIC_ICONS: Record<AttentionTopic, IconName> = {
  sync: 'cloud-offline-outline',
  item: 'barcode-outline',
  customer: 'people-outline',
  bill: 'receipt-outline',
  return: 'arrow-undo-outline',
  clock: 'time-outline',
  counter: 'storefront-outline',
};

function ActionButtons({actions}: {actions: AttentionAction[]}): ReactElement {
  return (
    <Row wrap gap="sm">
      {actions.map(({label, variant, isRunning, isDisabled, run}) => (
        <Button
          key={label}
          label={label}
          variant={variant}
          isLoading={isRunning}
          disabled={isDisabled}
          onPress={run}
          style={styles.button}
        />
      ))}
    </Row>
  );
}

export function AttentionCard({group}: {group: AttentionGroup}): ReactElement {
  const {topic, tone, title, advice, rowCount, rows, actions} = group;
  return (
    <Card style={styles.card}>
      <Row>
        <IconBox name={TOPIC_ICONS[topic]} tone={tone} />
        <Column flex>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
        </Column>
        {rowCount > 1 && <Badge tone={tone} label={String(rowCount)} />}
      </Row>
      <AppText variant="caption">{advice}</AppText>
      {rows.map(row => (
        <Fragment key={row.id}>
          <Divider />
          <Column gap="xs">
            <AppText>{row.message}</AppText>
            {row.captions.map((caption, index) => (
              <AppText key={index} variant="caption">
                {caption}
              </AppText>
            ))}
          </Column>
          <ActionButtons actions={row.actions} />
        </Fragment>
      ))}
      {actions.length > 0 && (
        <>
          <Divider />
          <ActionButtons actions={actions} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  button: {flexGrow: 1, maxWidth: '100%', minHeight: sizes.touchTarget},
});
