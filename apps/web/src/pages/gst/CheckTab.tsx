import type {Fix} from '@counterfoil/client/features/gst';
import {selectIsOwner} from '@counterfoil/client/features/session';
import {useAppSelector} from '@counterfoil/client/store';
import type {GstReturn} from '@counterfoil/domain/gstReturns';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoShieldCheckmarkOutline} from 'react-icons/io5';
import {Banner, Card, EmptyState} from '../../ui';
import {AttentionCard} from '../attention/AttentionCard';
import {FixDialog} from './FixDialog';
import {useFindingGroups} from './useFindingGroups';

export function CheckTab({gstReturn}: {gstReturn: GstReturn}): ReactElement {
  const {t} = useTranslation('gst');
  const isOwner = useAppSelector(selectIsOwner);
  const [fix, setFix] = useState<Fix | null>(null);
  const groups = useFindingGroups(gstReturn, setFix);
  return (
    <>
      {groups.length === 0 ? (
        <Card>
          <EmptyState
            icon={IoShieldCheckmarkOutline}
            tone="success"
            title={t('check.clear')}
            message={t('check.clearHint')}
          />
        </Card>
      ) : (
        !isOwner && <Banner>{t('check.ownerOnly')}</Banner>
      )}
      {groups.map(group => (
        <AttentionCard key={group.id} group={group} />
      ))}
      {fix && <FixDialog fix={fix} onClose={() => setFix(null)} />}
    </>
  );
}
