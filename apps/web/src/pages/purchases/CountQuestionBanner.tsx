import type {CountQuestion} from '@counterfoil/client/features/purchases';
import type {ReactElement} from 'react';
import {Banner, SegmentedControl} from '../../ui';

export function CountQuestionBanner({
  message,
  answerGroup,
}: CountQuestion): ReactElement {
  return (
    <Banner
      tone="warning"
      action={<SegmentedControl {...answerGroup} label={message} />}>
      {message}
    </Banner>
  );
}
