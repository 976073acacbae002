import {
  useAutomaticPrint,
  useBillDocument,
  useBillSms,
  useCreditNoteDocument,
  type BillActionsProps,
  type CreditNoteActionsProps,
  type SaleDocument,
} from '@counterfoil/client/features/delivery';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  IoChatbubbleOutline,
  IoDownloadOutline,
  IoLogoWhatsapp,
} from 'react-icons/io5';
import {Banner, Button, useConfirm} from '../../ui';
import {PrintButton} from './PrintButton';
import {useDocumentOutput, usePrintDocument} from './useDocumentOutput';

interface ShortcutProps {
  /** Displayed on the Print button. The caller binds the key. */
  printShortcut?: string;
}

interface DocumentActionsProps extends SaleDocument, ShortcutProps {
  isNew?: boolean;
  smsButton?: ReactNode;
}

function DocumentActions({
  stored,
  phone,
  getContent,
  isNew,
  smsButton,
  printShortcut,
}: DocumentActionsProps): ReactElement {
  const {t} = useTranslation('delivery');
  const {sendWhatsApp, sharePdf, isPreparingPdf} = useDocumentOutput();
  const print = usePrintDocument();
  useAutomaticPrint(isNew ? stored.id : null, () => print(getContent()));
  return (
    <div className="@container">
      <div className="grid gap-2 @xs:grid-cols-[1fr_1fr] @3xl:auto-cols-fr @3xl:grid-flow-col">
        <PrintButton
          shortcut={printShortcut}
          onPrint={paper => print(getContent(), paper)}
        />
        {smsButton}
        <Button
          icon={IoLogoWhatsapp}
          onClick={() => sendWhatsApp(getContent(), phone)}>
          {t('actions.whatsApp')}
        </Button>
        <Button
          icon={IoDownloadOutline}
          isLoading={isPreparingPdf}
          onClick={() => sharePdf(stored)}>
          {t('actions.downloadPdf')}
        </Button>
      </div>
    </div>
  );
}

export function BillActions({
  bill,
  printShortcut,
}: Pick<BillActionsProps, 'bill'> & ShortcutProps): ReactElement {
  const saleDocument = useBillDocument(bill);
  const sms = useBillSms(bill, useConfirm());
  return (
    <div className="flex w-full flex-col gap-2">
      <DocumentActions
        {...saleDocument}
        printShortcut={printShortcut}
        smsButton={
          <Button
            icon={IoChatbubbleOutline}
            disabled={sms.isDisabled}
            isLoading={sms.isSending}
            onClick={sms.send}>
            {sms.label}
          </Button>
        }
      />
      {sms.status && (
        <Banner tone={sms.status.tone}>{sms.status.message}</Banner>
      )}
    </div>
  );
}

export function CreditNoteActions({
  creditNote,
  bill,
  isNewNote,
}: CreditNoteActionsProps): ReactElement {
  const saleDocument = useCreditNoteDocument(creditNote, bill);
  return <DocumentActions {...saleDocument} isNew={isNewNote} />;
}
