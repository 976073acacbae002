import type {AppThunk} from '../store/types';
import type {RequestArgs} from './api';

const FILE_TIMEOUT_MS = 10 * 60_000;

export interface DownloadedFile {
  bytes: ArrayBuffer;
  fileName: string;
  mimeType: string;
}

export interface UploadArgs extends Pick<RequestArgs, 'url' | 'params'> {
  data: unknown;
  contentType?: string;
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export function sendRequest<Body>(args: RequestArgs): AppThunk<Promise<Body>> {
  return async (_dispatch, _getState, {http}) =>
    (await http.request<Body>(args)).data;
}

export function downloadFile(
  args: RequestArgs,
): AppThunk<Promise<DownloadedFile>> {
  return async (_dispatch, _getState, {http}) => {
    const {data, headers} = await http.request<ArrayBuffer>({
      timeout: FILE_TIMEOUT_MS,
      ...args,
      responseType: 'arraybuffer',
    });
    const [, fileName = 'download'] =
      /filename="?([^";]+)/.exec(String(headers['content-disposition'])) ?? [];
    const [mimeType = ''] = String(headers['content-type']).split(';');
    return {bytes: data, fileName, mimeType};
  };
}

export function uploadFile<Body>({
  contentType = 'application/octet-stream',
  onProgress,
  ...args
}: UploadArgs): AppThunk<Promise<Body>> {
  return async (_dispatch, _getState, {http}) => {
    const response = await http.request<Body>({
      ...args,
      method: 'POST',
      headers: {'Content-Type': contentType},
      timeout: FILE_TIMEOUT_MS,
      onUploadProgress:
        onProgress && (event => onProgress(event.progress ?? 0)),
    });
    return response.data;
  };
}
