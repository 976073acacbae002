import type {LabeledValue} from '@counterfoil/client/features/formatting';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {ColorName} from '../context/ThemeContext';
import {AppText} from './AppText';
import {Card} from './Card';
import {Row} from './layout';

interface KeyValueRowProps extends LabeledValue {
  valueColor?: ColorName;
}

export function KeyValueRow({
  label,
  value,
  valueColor,
  isTotal,
}: KeyValueRowProps): ReactElement {
  return (
    <Row wrap style={styles.row} accessible aria-label={`${label}: ${value}`}>
      <AppText
        variant={isTotal ? 'heading' : 'body'}
        color={isTotal ? 'text' : 'secondaryText'}
        style={isTotal ? styles.totalLabel : styles.label}>
        {label}
      </AppText>
      <AppText
        variant={isTotal ? 'figure' : 'strong'}
        color={valueColor}
        align="right"
        style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
}

export function KeyValueRows({rows}: {rows: LabeledValue[]}): ReactElement[] {
  return rows.map((row, index) => <KeyValueRow key={index} {...row} />);
}

export function KeyValueCard({rows}: {rows: LabeledValue[]}): ReactElement {
  return (
    <Card>
      <KeyValueRows rows={rows} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {rowGap: 0},
  totalLabel: {flexGrow: 1},
  // A longer value moves to the next line, because a narrower label breaks inside Tamil words.
  label: {flex: 1, minWidth: '45%'},
  value: {marginLeft: 'auto'},
});
