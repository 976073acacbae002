import {
  getCellValue,
  STOCK_STATUS_TONES,
  type ReportColumn,
  type ReportRecord,
} from '@counterfoil/client/features/reports';
import {spacing} from '@counterfoil/client/theme';
import {isZero} from '@counterfoil/domain/money';
import type {StockReportStatus} from '@counterfoil/domain/reports';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, Badge, Card, Column, Row} from '../../../components';

interface ReportRowCardProps {
  row: ReportRecord;
  columns: ReportColumn[];
}

/** A table row as a card: its name and main figure, then each other cell that is neither empty nor zero. */
export function ReportRowCard({
  row,
  columns,
}: ReportRowCardProps): ReactElement {
  const formatRole = (role: ReportColumn['role']): string | undefined =>
    columns.find(column => column.role === role)?.formatCell(row);
  const detailColumns = columns.filter(({key, role, isNumeric}) => {
    const value = getCellValue(row, key);
    return role === 'detail' && value !== '' && !(isNumeric && isZero(value));
  });

  return (
    <Card>
      <Row
        accessible
        aria-label={`${formatRole('name')}: ${formatRole('value')}`}>
        <Column flex>
          <AppText variant="strong" numberOfLines={2}>
            {formatRole('name')}
          </AppText>
        </Column>
        <AppText variant="heading" color="accentText">
          {formatRole('value')}
        </AppText>
      </Row>
      <Row wrap style={styles.details}>
        {detailColumns.map(({key, kind, label, formatCell}) =>
          kind === 'stockStatus' ? (
            <Badge
              key={key}
              tone={STOCK_STATUS_TONES[row[key] as StockReportStatus]}
              label={formatCell(row)}
            />
          ) : (
            <View key={key} accessible style={styles.detail}>
              <AppText variant="caption">{label}</AppText>
              <AppText variant="captionStrong">{formatCell(row)}</AppText>
            </View>
          ),
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: {rowGap: spacing.sm},
  detail: {minWidth: '30%', maxWidth: '100%'},
});
