import type {CountQuestion} from '@counterfoil/client/features/purchases';
import type {ReactElement} from 'react';
import {Banner, Column, SegmentedControl} from '../../../components';

export function CountQuestionBanner({
  message,
  answerGroup,
}: CountQuestion): ReactElement {
  return (
    <Column gap="xs">
      <Banner tone="warning" message={message} />
      <SegmentedControl {...answerGroup} />
    </Column>
  );
}
