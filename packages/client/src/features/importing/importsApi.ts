import type {
  ImportPreview,
  ImportSettings,
  ImportStatus,
  SkippedRow,
  SkippedRowPage,
} from '@counterfoil/domain/importing';
import {api, LIVE_TAG} from '../../services';

const PREVIEW_TIMEOUT_MS = 5 * 60_000;

interface ImportRequest {
  id: string;
  settings: ImportSettings;
}

export const importsApi = api.injectEndpoints({
  endpoints: build => ({
    previewImport: build.query<ImportPreview, ImportRequest>({
      query: ({id, settings}) => ({
        url: `/imports/${id}/preview`,
        method: 'POST',
        data: settings,
        timeout: PREVIEW_TIMEOUT_MS,
      }),
    }),
    confirmImport: build.mutation<ImportStatus, ImportRequest>({
      query: ({id, settings}) => ({
        url: `/imports/${id}/confirm`,
        method: 'POST',
        data: settings,
      }),
    }),
    getImportStatus: build.query<ImportStatus, string>({
      query: id => ({url: `/imports/${id}`}),
      providesTags: [LIVE_TAG],
    }),
    getSkippedRows: build.query<SkippedRow[], string>({
      async queryFn(id, _queryApi, _options, sendRequest) {
        const pages: SkippedRow[][] = [];
        let cursor: number | null = 0;
        while (cursor !== null) {
          const {data, error} = await sendRequest({
            url: `/imports/${id}/skipped-rows`,
            params: {cursor},
          });
          if (error) {
            return {error};
          }
          const page = data as SkippedRowPage;
          pages.push(page.rows);
          cursor = page.nextCursor;
        }
        return {data: pages.flat()};
      },
    }),
  }),
});
