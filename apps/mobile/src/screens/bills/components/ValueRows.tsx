import type {LabeledValue} from '@counterfoil/client/features/bills';
import type {ReactElement} from 'react';
import {KeyValueRow} from '../../../components';

export function ValueRows({rows}: {rows: LabeledValue[]}): ReactElement[] {
  return rows.map((row, index) => <KeyValueRow key={index} {...row} />);
}
