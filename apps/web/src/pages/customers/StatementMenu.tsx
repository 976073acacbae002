import type {StatementOutputs} from '@counterfoil/client/features/credit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  IoDocumentTextOutline,
  IoDownloadOutline,
  IoLogoWhatsapp,
  IoPrintOutline,
  IoShareOutline,
} from 'react-icons/io5';
import {useDownload} from '../../hooks/useDownload';
import {Button, Menu} from '../../ui';
import {useDocumentOutput} from '../delivery';

interface StatementMenuProps {
  outputs: StatementOutputs;
  phone: string | null | undefined;
}

export function StatementMenu({
  outputs,
  phone,
}: StatementMenuProps): ReactElement {
  const {t} = useTranslation(['common', 'delivery']);
  const {print, sendWhatsApp} = useDocumentOutput();
  const {download, isDownloading} = useDownload();
  return (
    <Menu
      trigger={
        <Button
          icon={IoShareOutline}
          isLoading={isDownloading}
          className="sm:ml-auto">
          {t('actions.share')}
        </Button>
      }
      items={[
        {
          label: t('delivery:actions.whatsApp'),
          icon: IoLogoWhatsapp,
          onSelect: () => sendWhatsApp(outputs.getMessageContent(), phone),
        },
        {
          label: t('delivery:actions.downloadPdf'),
          icon: IoDocumentTextOutline,
          onSelect: () => download(outputs.getFileRequest('pdf')),
        },
        {
          label: t('actions.exportCsv'),
          icon: IoDownloadOutline,
          onSelect: () => download(outputs.getFileRequest('csv')),
        },
        {
          label: t('actions.print'),
          icon: IoPrintOutline,
          onSelect: () => print(outputs.getContent()),
        },
      ]}
    />
  );
}
