import {
  STOCK_STATUS_TONES,
  type ReportColumn,
  type ReportRecord,
} from '@counterfoil/client/features/reports';
import type {StockReportStatus} from '@counterfoil/domain/reports';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, Badge, Card, Column, Row} from '../../../components';

interface ReportRowCardProps {
  row: ReportRecord;
  columns: ReportColumn[];
  onPress: (() => void) | undefined;
}

/** A table row as a card: its name and main figure, then each other informative cell. */
export function ReportRowCard({
  row,
  columns,
  onPress,
}: ReportRowCardProps): ReactElement {
  const findColumn = (role: ReportColumn['role']): ReportColumn | undefined =>
    columns.find(column => column.role === role);
  const name = findColumn('name')?.formatCell(row);
  const caption = findColumn('caption')?.formatCell(row);
  const valueColumn = findColumn('value');
  const statusColumn = columns.find(({kind}) => kind === 'stockStatus');
  const detailColumns = columns.filter(
    column =>
      column.role === 'detail' &&
      column !== statusColumn &&
      column.isInformative(row),
  );

  return (
    <Card onPress={onPress}>
      <Row accessible align="flex-start">
        <Column flex gap="xs" align="flex-start">
          <AppText variant="strong">{name}</AppText>
          <Row gap="sm" wrap>
            {statusColumn && (
              <Badge
                tone={
                  STOCK_STATUS_TONES[row[statusColumn.key] as StockReportStatus]
                }
                label={statusColumn.formatCell(row)}
              />
            )}
            {caption ? <AppText variant="caption">{caption}</AppText> : null}
          </Row>
        </Column>
        <Column gap="none" align="flex-end" style={styles.value}>
          <AppText variant="heading" color="accentText" align="right">
            {valueColumn?.formatCell(row)}
          </AppText>
          <AppText variant="caption" align="right">
            {valueColumn?.label}
          </AppText>
        </Column>
      </Row>
      {detailColumns.length > 0 && (
        <Row align="flex-end" wrap>
          {detailColumns.map(({key, label, formatCell}) => (
            <View key={key} accessible style={styles.detail}>
              <AppText variant="caption">{label}</AppText>
              <AppText variant="captionStrong">{formatCell(row)}</AppText>
            </View>
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  value: {maxWidth: '55%'},
  detail: {minWidth: '30%', maxWidth: '100%'},
});
