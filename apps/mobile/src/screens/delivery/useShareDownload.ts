import {
  useFileDownload,
  type FileDownload,
} from '@counterfoil/client/features/delivery';
import {useToast} from '../../components';
import {useShareFile} from './useShareFile';

/** Opens the share sheet with a file from the API, and shows a toast if that fails. */
export function useShareDownload(): FileDownload {
  const showToast = useToast();
  return useFileDownload({
    saveFile: useShareFile(),
    showError: message => showToast(message, 'danger'),
  });
}
