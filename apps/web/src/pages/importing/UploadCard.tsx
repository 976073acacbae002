import type {ImportWizard} from '@counterfoil/client/features/importing';
import {IMPORT_KINDS} from '@counterfoil/domain/importing';
import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoCloudUploadOutline, IoDocumentOutline} from 'react-icons/io5';
import {useUrlChoice} from '../../hooks/urlState';
import {
  Banner,
  Button,
  Card,
  IconBox,
  Progress,
  SegmentedControl,
} from '../../ui';

export function UploadCard({wizard}: {wizard: ImportWizard}): ReactElement {
  const {t} = useTranslation('importing');
  const [kind, setKind] = useUrlChoice('kind', IMPORT_KINDS);
  const inputRef = useRef<HTMLInputElement>(null);
  const {uploadProgress} = wizard;
  const isUploading = uploadProgress !== null;

  function uploadFirstFile(files: FileList | null): void {
    const file = files?.[0];
    if (file && !isUploading) {
      wizard.upload(kind, {
        name: file.name,
        byteCount: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      });
    }
  }

  return (
    <Card title={t('file.title')} description={t('file.sources')}>
      <div className="space-y-4">
        <SegmentedControl
          label={t('file.kind')}
          options={wizard.kindOptions}
          value={kind}
          onChange={setKind}
        />
        <div
          className="flex flex-col items-center gap-3 rounded-2xl border-2 border-dashed border-border px-4 py-10 text-center"
          onDragOver={event => event.preventDefault()}
          onDrop={event => {
            event.preventDefault();
            uploadFirstFile(event.dataTransfer.files);
          }}>
          <IconBox icon={IoCloudUploadOutline} size="large" />
          <div>
            <p className="font-bold">
              {t(isUploading ? 'file.reading' : 'file.drop')}
            </p>
            <p className="text-sm text-secondary">{wizard.limitsText}</p>
          </div>
          <Button
            variant="primary"
            icon={IoDocumentOutline}
            isLoading={isUploading}
            onClick={() => inputRef.current?.click()}>
            {t('file.choose')}
          </Button>
          <input
            ref={inputRef}
            type="file"
            accept=".csv,.tsv,.txt,.xlsx"
            hidden
            onChange={({target}) => {
              uploadFirstFile(target.files);
              // Lets the same file be chosen again after it has been corrected.
              target.value = '';
            }}
          />
        </div>
        {isUploading && (
          <Progress
            label={t('file.reading')}
            value={uploadProgress < 1 ? uploadProgress : undefined}
            max={1}
          />
        )}
        {wizard.errorMessage && (
          <Banner tone="danger">{wizard.errorMessage}</Banner>
        )}
      </div>
    </Card>
  );
}
