import type {SummaryRow} from '@counterfoil/client/features/cart';
import type {ReactElement} from 'react';
import {Card, KeyValueRow} from '../../../components';

export function SummaryCard({rows}: {rows: SummaryRow[]}): ReactElement {
  return (
    <Card>
      {rows.map(({isSaving, ...row}) => (
        <KeyValueRow
          key={row.label}
          {...row}
          valueColor={isSaving ? 'successText' : undefined}
        />
      ))}
    </Card>
  );
}
