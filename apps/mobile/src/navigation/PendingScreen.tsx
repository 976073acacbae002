import {useRoute} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Screen, Skeleton} from '../components';

export function PendingScreen(): ReactElement {
  return (
    <Screen title={useRoute().name}>
      <Skeleton />
    </Screen>
  );
}
