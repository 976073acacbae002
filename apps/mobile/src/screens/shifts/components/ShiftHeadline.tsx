import type {ShiftView} from '@counterfoil/client/features/shifts';
import type {ReactElement} from 'react';
import {AppText, Badge, Card, Column} from '../../../components';

export function ShiftHeadline({view}: {view: ShiftView}): ReactElement {
  const {headline, status, date, hours} = view;
  return (
    <Card>
      <Column gap="xs" align="center">
        <AppText variant="label" color="secondaryText">
          {headline.label}
        </AppText>
        <AppText variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {headline.value}
        </AppText>
        <Badge {...status} />
        <AppText variant="caption" align="center">
          {`${date} · ${hours}`}
        </AppText>
      </Column>
    </Card>
  );
}
