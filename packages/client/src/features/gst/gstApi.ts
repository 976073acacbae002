import type {
  DocumentSection,
  GstReturn,
  HsnCorrection,
  LateDocument,
  LockPeriodRequest,
  ReturnPeriod,
  ReturnVersion,
  SectionDocument,
  VoidGapRequest,
} from '@counterfoil/domain/gstReturns';
import type {Page} from '@counterfoil/domain/paging';
import {api, LIVE_TAG} from '../../services';
import {CURSOR_PAGING} from '../paging';

/** The server reads every line of the period, which is over a million in a large store's quarter. */
const RETURN_TIMEOUT_MS = 120_000;

export const gstApi = api.injectEndpoints({
  endpoints: build => ({
    getGstReturn: build.query<GstReturn, ReturnPeriod>({
      query: period => ({
        url: '/gst/return',
        params: {period},
        timeout: RETURN_TIMEOUT_MS,
      }),
      providesTags: [LIVE_TAG],
    }),
    listGstDocuments: build.infiniteQuery<
      Page<SectionDocument>,
      {period: ReturnPeriod; section: DocumentSection},
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({queryArg, pageParam: cursor}) => ({
        url: '/gst/documents',
        params: {...queryArg, cursor},
      }),
      providesTags: [LIVE_TAG],
    }),
    listLateDocuments: build.infiniteQuery<
      Page<LateDocument>,
      ReturnPeriod,
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({queryArg: period, pageParam: cursor}) => ({
        url: '/gst/late-documents',
        params: {period, cursor},
      }),
      providesTags: [LIVE_TAG],
    }),
    // Not live: the owner locks the version that is on screen, whatever arrives meanwhile.
    listReturnVersions: build.query<{rows: ReturnVersion[]}, ReturnPeriod>({
      query: period => ({url: '/gst/versions', params: {period}}),
      keepUnusedDataFor: 0,
    }),
    lockPeriod: build.mutation<void, LockPeriodRequest>({
      query: data => ({url: '/gst/lock', method: 'POST', data}),
      invalidatesTags: [LIVE_TAG],
      extraOptions: {awaitsSync: true},
    }),
    unlockPeriod: build.mutation<void, ReturnPeriod>({
      query: period => ({url: '/gst/unlock', method: 'POST', data: {period}}),
      invalidatesTags: [LIVE_TAG],
      extraOptions: {awaitsSync: true},
    }),
    correctHsn: build.mutation<void, HsnCorrection>({
      query: data => ({url: '/gst/hsn-corrections', method: 'POST', data}),
      invalidatesTags: [LIVE_TAG],
    }),
    voidNumberGap: build.mutation<unknown, VoidGapRequest>({
      query: data => ({url: '/gst/void-numbers', method: 'POST', data}),
      invalidatesTags: [LIVE_TAG],
    }),
  }),
});
