import {useState} from 'react';
import {downloadFile, useErrorMessage, type RequestArgs} from '../../services';
import {useAppDispatch} from '../../store';

interface DownloadHandlers {
  saveFile(fileName: string, bytes: ArrayBuffer, mimeType: string): unknown;
  showError(message: string): void;
}

export interface FileDownload {
  /** Never rejects. */
  download(request: RequestArgs): Promise<void>;
  isDownloading: boolean;
}

export function useFileDownload({
  saveFile,
  showError,
}: DownloadHandlers): FileDownload {
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const [isDownloading, setIsDownloading] = useState(false);

  return {
    isDownloading,
    async download(request) {
      setIsDownloading(true);
      try {
        const file = await dispatch(downloadFile(request));
        await saveFile(file.fileName, file.bytes, file.mimeType);
      } catch (error) {
        showError(getErrorMessage(error));
      } finally {
        setIsDownloading(false);
      }
    },
  };
}
