import {
  useFileDownload,
  type FileDownload,
} from '@counterfoil/client/features/delivery';
import {saveFile} from '../platform/saveFile';
import {useToast} from '../ui';

/** Saves a file from the API, and shows a toast if that fails. */
export function useDownload(): FileDownload {
  const showToast = useToast();
  return useFileDownload({
    saveFile,
    showError: message => showToast(message, {tone: 'danger'}),
  });
}
