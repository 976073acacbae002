import type {SummaryRow} from '@counterfoil/client/features/cart';
import type {ReactElement} from 'react';
import {DetailList, DetailRow} from '../../../ui';

export function SummaryList({rows}: {rows: SummaryRow[]}): ReactElement {
  return (
    <DetailList>
      {rows.map(({label, value, isTotal, isSaving}) => (
        <DetailRow key={label} label={label} isTotal={isTotal}>
          {isSaving ? <span className="text-success">{value}</span> : value}
        </DetailRow>
      ))}
    </DetailList>
  );
}
