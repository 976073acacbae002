import type {DateRange} from '@counterfoil/domain/dates';
import type {ReportName} from '@counterfoil/domain/reports';
import {api, LIVE_TAG} from '../../services';
import type {ReportRecord} from './cells';

export interface ReportResponse {
  rows: ReportRecord[];
}

export const reportsApi = api.injectEndpoints({
  endpoints: build => ({
    getReport: build.query<ReportResponse, DateRange & {name: ReportName}>({
      query: ({name, ...params}) => ({url: `/reports/${name}`, params}),
      providesTags: [LIVE_TAG],
    }),
  }),
});
