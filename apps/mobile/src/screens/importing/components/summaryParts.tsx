import type {
  IssueDescription,
  OutcomeCount,
} from '@counterfoil/client/features/importing';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Badge,
  Card,
  KeyValueRow,
  Row,
  Section,
} from '../../../components';
import {TONE_COLORS} from '../../../context/ThemeContext';

export function OutcomeCounts({
  counts,
}: {
  counts: OutcomeCount[];
}): ReactElement {
  return (
    <Card>
      {counts.map(({outcome, label, value, tone}) => (
        <KeyValueRow
          key={outcome}
          label={label}
          value={value}
          valueColor={TONE_COLORS[tone]}
        />
      ))}
    </Card>
  );
}

export function IssueList({
  issues,
}: {
  issues: IssueDescription[];
}): ReactElement | null {
  const {t} = useTranslation('importing');
  if (issues.length === 0) {
    return null;
  }
  return (
    <Section title={t('summary.title')}>
      {issues.map(({key, isError, label, examples, hint}) => (
        <Card key={key}>
          <Row>
            <Badge tone={isError ? 'warning' : 'neutral'} label={label} />
          </Row>
          <AppText>{examples.join('\n')}</AppText>
          <AppText variant="caption">{hint}</AppText>
        </Card>
      ))}
    </Section>
  );
}
