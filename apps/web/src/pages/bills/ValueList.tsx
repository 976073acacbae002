import type {LabeledValue} from '@counterfoil/client/features/bills';
import type {ReactElement} from 'react';
import {DetailList, DetailRow} from '../../ui';

export function ValueList({rows}: {rows: LabeledValue[]}): ReactElement {
  return (
    <DetailList>
      {rows.map(({label, value, isTotal}, index) => (
        <DetailRow key={index} label={label} isTotal={isTotal}>
          {value}
        </DetailRow>
      ))}
    </DetailList>
  );
}
