import {
  downloadFile,
  useErrorMessage,
  type RequestArgs,
} from '@counterfoil/client/services';
import {useAppDispatch} from '@counterfoil/client/store';
import {useState} from 'react';
import {useToast} from '../../components';
import {useShareFile} from './useShareFile';

interface ShareDownload {
  shareDownload: (request: RequestArgs) => Promise<void>;
  isDownloading: boolean;
}

/** Opens the share sheet with a file from the API, and shows a toast if that fails. */
export function useShareDownload(): ShareDownload {
  const shareFile = useShareFile();
  const [isDownloading, setIsDownloading] = useState(false);
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();

  async function shareDownload(request: RequestArgs): Promise<void> {
    setIsDownloading(true);
    try {
      const {fileName, bytes, mimeType} = await dispatch(downloadFile(request));
      await shareFile(fileName, bytes, mimeType);
    } catch (error) {
      showToast(getErrorMessage(error), 'danger');
    } finally {
      setIsDownloading(false);
    }
  }

  return {shareDownload, isDownloading};
}
