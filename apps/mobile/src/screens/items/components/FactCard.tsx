import type {Fact} from '@counterfoil/client/features/items';
import type {ReactElement} from 'react';
import {Card, KeyValueRow} from '../../../components';

export function FactCard({facts}: {facts: Fact[]}): ReactElement {
  return (
    <Card>
      {facts.map((fact, index) => (
        <KeyValueRow key={index} {...fact} />
      ))}
    </Card>
  );
}
