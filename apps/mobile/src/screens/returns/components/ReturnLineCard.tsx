import {joinDetails} from '@counterfoil/client/features/formatting';
import type {
  QtyField,
  ReturnLineField,
} from '@counterfoil/client/features/returns';
import {spacing} from '@counterfoil/client/theme';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  AppText,
  Badge,
  ChipGroup,
  Column,
  LabeledInput,
  ListRow,
  Row,
  RowGroup,
  Section,
  Stepper,
} from '../../../components';

interface ReturnLineCardProps {
  line: ReturnLineField;
}

function QtyInput({
  line,
  qty,
}: ReturnLineCardProps & {qty: QtyField}): ReactElement {
  const {t} = useTranslation('returns');
  return qty.stepper ? (
    <Row>
      <Stepper {...qty.stepper} name={line.name} value={qty.text} />
      <AppText color="secondaryText">{qty.limit}</AppText>
    </Row>
  ) : (
    <LabeledInput
      selectTextOnFocus
      inputMode="decimal"
      label={t('fields.qty')}
      aria-label={qty.label}
      suffix={qty.limit}
      error={line.error}
      value={qty.text}
      onChangeText={qty.setText}
    />
  );
}

export function ReturnLineCard({line}: ReturnLineCardProps): ReactElement {
  const {qty, choices} = line;
  return (
    <RowGroup>
      <ListRow
        selectionRole="checkbox"
        title={line.name}
        subtitle={joinDetails([line.pricing, line.discount])}
        value={line.refund}
        isSelected={line.isSelected}
        disabled={!line.isReturnable}
        onPress={line.toggleSelection}>
        {line.returnedQty && (
          <Badge tone="warning" icon="arrow-undo" label={line.returnedQty} />
        )}
      </ListRow>
      {line.serialNumbers.map(({serialNumber, isSelected, toggleSelection}) => (
        <ListRow
          key={serialNumber}
          selectionRole="checkbox"
          icon="barcode-outline"
          tone="neutral"
          title={serialNumber}
          isSelected={isSelected}
          onPress={toggleSelection}
        />
      ))}
      {(qty !== null || choices.length > 0) && (
        <Column gap="sm" style={styles.controls}>
          {qty && <QtyInput line={line} qty={qty} />}
          {choices.map(choice => (
            <Section key={choice.label} title={choice.label}>
              <ChipGroup {...choice} />
            </Section>
          ))}
        </Column>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  controls: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
});
