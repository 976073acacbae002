import {countFindings} from '@counterfoil/client/features/gst';
import type {GstReturn} from '@counterfoil/domain/gstReturns';
import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useUrlFilters} from '../../hooks/urlState';
import {Badge, Tabs} from '../../ui';
import {CheckTab} from './CheckTab';
import {CompositionTab} from './CompositionTab';
import {Gstr1Tab} from './Gstr1Tab';
import {Gstr3bTab} from './Gstr3bTab';
import {LateDocumentsTab} from './LateDocumentsTab';
import {OutdatedDownloadBanner} from './OutdatedDownloadBanner';
import {CheckStep} from './steps/CheckStep';
import {DownloadStep} from './steps/DownloadStep';
import {LockStep} from './steps/LockStep';

interface Tab {
  value: 'gstr1' | 'gstr3b' | 'composition' | 'check' | 'late';
  content: ReactElement;
  count?: number;
}

function listTabs(gstReturn: GstReturn): Tab[] {
  const {period, regular, composition, findings, lateDocumentCount} = gstReturn;
  const tabs: (Tab | null)[] = [
    regular && {
      value: 'gstr1',
      content: (
        <Gstr1Tab
          period={period}
          gstr1={regular.gstr1}
          isLocked={gstReturn.status === 'locked'}
        />
      ),
    },
    regular && {
      value: 'gstr3b',
      content: <Gstr3bTab period={period} rows={regular.gstr3b} />,
    },
    composition && {
      value: 'composition',
      content: <CompositionTab turnover={composition} />,
    },
    findings && {
      value: 'check',
      content: <CheckTab gstReturn={gstReturn} />,
      count: countFindings(gstReturn),
    },
    lateDocumentCount > 0
      ? {
          value: 'late',
          content: <LateDocumentsTab period={period} />,
          count: lateDocumentCount,
        }
      : null,
  ];
  return tabs.filter(tab => tab !== null);
}

export function ReturnView({gstReturn}: {gstReturn: GstReturn}): ReactElement {
  const {t} = useTranslation('gst');
  const [filters, setFilters] = useUrlFilters({tab: '', section: ''});
  const tabs = listTabs(gstReturn);
  const activeTab = tabs.find(({value}) => value === filters.tab) ?? tabs[0];
  const tabsRef = useRef<HTMLDivElement>(null);

  function openCheck(): void {
    setFilters({tab: 'check'});
    tabsRef.current?.scrollIntoView({block: 'nearest'});
  }

  return (
    <>
      <div className="grid gap-3 sm:gap-4 md:auto-cols-fr md:grid-flow-col">
        {gstReturn.findings && (
          <CheckStep
            findingCount={countFindings(gstReturn)}
            onReview={openCheck}
          />
        )}
        {gstReturn.regular && (
          <DownloadStep gstReturn={gstReturn} onReview={openCheck} />
        )}
        <LockStep gstReturn={gstReturn} />
      </div>
      <OutdatedDownloadBanner gstReturn={gstReturn} />
      {activeTab && (
        <div ref={tabsRef} className="scroll-mt-20">
          <Tabs
            label={t('title')}
            value={activeTab.value}
            onChange={tab => setFilters({tab, section: ''})}
            tabs={tabs.map(({value, count = 0}) => ({
              value,
              label: t(`tabs.${value}`),
              badge: count > 0 && <Badge tone="warning">{count}</Badge>,
            }))}>
            {activeTab.content}
          </Tabs>
        </div>
      )}
    </>
  );
}
