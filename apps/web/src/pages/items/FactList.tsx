import type {Fact} from '@counterfoil/client/features/items';
import type {ReactElement} from 'react';
import {DetailList, DetailRow} from '../../ui';

export function FactList({facts}: {facts: Fact[]}): ReactElement {
  return (
    <DetailList>
      {facts.map(({value, ...rowProps}, index) => (
        <DetailRow key={index} {...rowProps}>
          {value}
        </DetailRow>
      ))}
    </DetailList>
  );
}
