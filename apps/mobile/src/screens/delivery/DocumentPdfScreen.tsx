import {
  downloadStoredPdf,
  useDeliveryErrorMessage,
} from '@counterfoil/client/features/delivery';
import {useAppDispatch} from '@counterfoil/client/store';
import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  EmptyState,
  Screen,
  Skeleton,
  useToast,
} from '../../components';
import {usePlatform} from '../../context/PlatformContext';
import type {ScreenProps} from '../../navigation';
import {useAsyncResult} from './useAsyncResult';

export function DocumentPdfScreen({
  route: {params},
}: ScreenProps<'DocumentPdf'>): ReactElement {
  const {t} = useTranslation(['delivery', 'common']);
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const getErrorMessage = useDeliveryErrorMessage();
  const {PdfView, files, sharing} = usePlatform();
  const [hasPreviewFailed, setHasPreviewFailed] = useState(false);

  const savePdf = useCallback(async () => {
    const {fileName, bytes, mimeType} = await dispatch(
      downloadStoredPdf(params),
    );
    return {
      uri: await files.writeCacheFile(fileName, new Uint8Array(bytes)),
      mimeType,
    };
  }, [dispatch, files, params]);
  const {value: file, error, reload} = useAsyncResult(savePdf);

  if (!file) {
    return (
      <Screen title={params.documentNo}>
        {error ? (
          <EmptyState
            icon="cloud-offline-outline"
            tone="warning"
            title={t('pdf.unavailable')}
            message={getErrorMessage(error)}
            action={{
              label: t('common:actions.retry'),
              icon: 'refresh',
              onPress: reload,
            }}
          />
        ) : (
          <Skeleton />
        )}
      </Screen>
    );
  }

  const sharePdf = (): Promise<void> =>
    sharing
      .shareFile(file)
      .catch(shareError => showToast(getErrorMessage(shareError), 'danger'));

  return (
    <Screen
      title={params.documentNo}
      scroll={false}
      footer={
        <>
          {hasPreviewFailed && (
            <Banner tone="warning" message={t('pdf.previewFailed')} />
          )}
          <Button
            icon="share-social-outline"
            label={t('common:actions.share')}
            onPress={sharePdf}
          />
        </>
      }>
      <PdfView uri={file.uri} onError={() => setHasPreviewFailed(true)} />
    </Screen>
  );
}
