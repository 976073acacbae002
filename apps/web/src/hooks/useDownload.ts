import {downloadFile, useErrorMessage} from '@counterfoil/client/services';
import {useAppDispatch} from '@counterfoil/client/store';
import {useState} from 'react';
import {saveFile} from '../platform/saveFile';
import {useToast} from '../ui';

interface Download {
  download: (request: Parameters<typeof downloadFile>[0]) => Promise<void>;
  isDownloading: boolean;
}

/** Saves a file from the API, and shows a toast if that fails. */
export function useDownload(): Download {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [isDownloading, setIsDownloading] = useState(false);

  const download: Download['download'] = async request => {
    setIsDownloading(true);
    try {
      const {fileName, bytes, mimeType} = await dispatch(downloadFile(request));
      saveFile(fileName, bytes, mimeType);
    } catch (error) {
      showToast(getErrorMessage(error), {tone: 'danger'});
    } finally {
      setIsDownloading(false);
    }
  };

  return {download, isDownloading};
}
