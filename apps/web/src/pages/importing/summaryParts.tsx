import type {
  IssueDescription,
  OutcomeCount,
} from '@counterfoil/client/features/importing';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  IoAddCircleOutline,
  IoAlertCircleOutline,
  IoCheckmarkOutline,
  IoCreateOutline,
} from 'react-icons/io5';
import {Badge, Card, FigureCard, FigureGrid} from '../../ui';

const OUTCOME_ICONS = {
  created: IoAddCircleOutline,
  updated: IoCreateOutline,
  unchanged: IoCheckmarkOutline,
  skipped: IoAlertCircleOutline,
};

export function OutcomeFigures({
  counts,
}: {
  counts: OutcomeCount[];
}): ReactElement {
  return (
    <FigureGrid>
      {counts.map(({outcome, ...figure}) => (
        <FigureCard key={outcome} icon={OUTCOME_ICONS[outcome]} {...figure} />
      ))}
    </FigureGrid>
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
    <Card title={t('summary.title')}>
      <ul className="divide-y divide-border">
        {issues.map(({key, isError, label, examples, hint}) => (
          <li
            key={key}
            className="grid gap-x-4 gap-y-1 py-3 text-sm first:pt-0 last:pb-0 sm:grid-cols-[10rem_1fr]">
            <div>
              <Badge tone={isError ? 'warning' : 'neutral'}>{label}</Badge>
            </div>
            <div className="wrap-anywhere">
              {examples.map(example => (
                <p key={example}>{example}</p>
              ))}
              <p className="text-secondary">{hint}</p>
            </div>
          </li>
        ))}
      </ul>
    </Card>
  );
}
