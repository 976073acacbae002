import {normalizePhone} from '@counterfoil/domain/phone';
import {
  formatDocumentText,
  type DocumentContent,
} from '@counterfoil/domain/receipt';
import {useState} from 'react';
import type {DownloadedFile} from '../../services';
import {useAppDispatch, useAppSelector} from '../../store';
import {useCurrentStore} from '../catalog';
import {selectRole} from '../session';
import {
  downloadContentPdf,
  downloadStoredPdf,
  type StoredDocument,
} from './saleDocument';
import {useDeliveryErrorMessage} from './useDeliveryErrorMessage';

/** How an app hands a document to the customer. */
interface SharingChannels {
  /** phone is in E.164 form. */
  openWhatsApp(message: {phone: string | null; text: string}): unknown;
  shareFile(file: DownloadedFile): unknown;
  showError(message: string): void;
}

interface DocumentSharing {
  /** Resolves to whether the text was handed to WhatsApp or the share sheet. */
  sendWhatsApp: (
    content: DocumentContent | string,
    phone?: string | null,
  ) => Promise<boolean>;
  sharePdf: (source: DocumentContent | StoredDocument) => Promise<void>;
  isPreparingPdf: boolean;
  /** False for an accountant: the PDF of a DocumentContent needs a POST. */
  canShareContentPdf: boolean;
}

/** The methods never reject: they show a failure to the user. */
export interface DocumentOutput extends DocumentSharing {
  canPrint: boolean;
  /** Resolves to whether the document was handed to a printer. */
  print: (content: DocumentContent) => Promise<boolean>;
}

export function useDocumentSharing(channels: SharingChannels): DocumentSharing {
  const dispatch = useAppDispatch();
  const store = useCurrentStore();
  const role = useAppSelector(selectRole);
  const getErrorMessage = useDeliveryErrorMessage();
  const [isPreparingPdf, setIsPreparingPdf] = useState(false);

  async function runReportingErrors(task: () => unknown): Promise<boolean> {
    try {
      await task();
      return true;
    } catch (error) {
      channels.showError(getErrorMessage(error));
      return false;
    }
  }

  return {
    sendWhatsApp: (content, phone) =>
      runReportingErrors(() =>
        channels.openWhatsApp({
          phone: normalizePhone(phone ?? '', store),
          text:
            typeof content === 'string' ? content : formatDocumentText(content),
        }),
      ),
    async sharePdf(source) {
      const download =
        'collection' in source
          ? downloadStoredPdf(source)
          : downloadContentPdf(source);
      setIsPreparingPdf(true);
      await runReportingErrors(async () =>
        channels.shareFile(await dispatch(download)),
      );
      setIsPreparingPdf(false);
    },
    isPreparingPdf,
    canShareContentPdf: role !== 'accountant',
  };
}
