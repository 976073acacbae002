import type {
  DocumentSection,
  GstReturn,
  LateDocument,
  ReturnPeriod,
  SectionDocument,
} from '@counterfoil/domain/gstReturns';
import {usePagedRows, type PagedRows} from '../paging';
import {gstApi} from './gstApi';

interface GstReturnQuery {
  /** Undefined while it loads. */
  gstReturn: GstReturn | undefined;
  error: unknown;
  refetch(): unknown;
}

export function useGstReturn(period: ReturnPeriod): GstReturnQuery {
  const {currentData, error, refetch} = gstApi.useGetGstReturnQuery(period);
  return {gstReturn: currentData, error, refetch};
}

export function useSectionDocuments(
  period: ReturnPeriod,
  section: DocumentSection,
): PagedRows<SectionDocument> {
  return usePagedRows(
    gstApi.useListGstDocumentsInfiniteQuery({period, section}),
  );
}

export function useLateDocuments(
  period: ReturnPeriod,
): PagedRows<LateDocument> {
  return usePagedRows(gstApi.useListLateDocumentsInfiniteQuery(period));
}

export function countFindings({findings}: GstReturn): number {
  return Object.values(findings ?? {}).reduce((sum, {count}) => sum + count, 0);
}
