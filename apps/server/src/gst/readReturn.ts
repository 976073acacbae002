import {getLocalDate} from '@counterfoil/domain/dates';
import {
  buildGstr1,
  buildGstr3b,
  getPeriodStatus,
  type GstReturn,
} from '@counterfoil/domain/gstReturns';
import {countLateDocuments} from './documentLists';
import {findOutdatedDownload} from './downloads';
import {checkRegularReturn, findUnsyncedCounters} from './findings';
import {listNumberRuns, type NumberRun} from './numberSeries';
import {hasRegistration, loadReturnScope, type ReturnScope} from './parties';
import type {PeriodScope} from './periodScope';
import {
  listDocumentSectionTotals,
  listPurchaseTotals,
  readCompositionTurnover,
  readLineTotals,
  type DocumentSectionTotal,
  type LineTotals,
} from './totals';

interface SalesTotals extends LineTotals {
  documentSections: DocumentSectionTotal[];
  series: NumberRun[];
}

export async function readSalesTotals(
  scope: ReturnScope,
): Promise<SalesTotals> {
  return {
    ...(await readLineTotals(scope)),
    documentSections: await listDocumentSectionTotals(scope),
    series: await listNumberRuns(scope),
  };
}

async function buildRegularReturns(
  scope: ReturnScope,
  sales: SalesTotals,
): Promise<GstReturn['regular']> {
  const gstr1 = buildGstr1(sales);
  const purchases = await listPurchaseTotals(scope);
  return {gstr1, gstr3b: buildGstr3b(gstr1, sales.supplies, purchases)};
}

export async function readReturn(
  periodScope: PeriodScope,
  now: Date,
): Promise<GstReturn> {
  const scope = await loadReturnScope(periodScope);
  const {period, gstin, filing = null} = scope;
  const {lockedThrough = null, timeZone} = scope.store;
  const status = getPeriodStatus(
    period,
    lockedThrough,
    getLocalDate(now, timeZone),
  );
  const sales = hasRegistration(scope, 'regular')
    ? await readSalesTotals(scope)
    : null;
  const regular = sales && (await buildRegularReturns(scope, sales));
  return {
    period,
    status,
    gstin,
    lockedThrough,
    filing,
    lateDocumentCount: await countLateDocuments(scope),
    regular,
    outdatedDownload:
      regular && (await findOutdatedDownload(scope, regular.gstr1)),
    composition: hasRegistration(scope, 'composition')
      ? await readCompositionTurnover(scope)
      : null,
    findings:
      status === 'locked'
        ? null
        : {
            ...(sales && (await checkRegularReturn(scope, sales))),
            ...(status !== 'running' && {
              unsyncedCounter: await findUnsyncedCounters(scope),
            }),
          },
  };
}
