import {useCurrentStore} from '@counterfoil/client/features/catalog';
import {
  useDocumentSharing,
  usePrintSettings,
  type DocumentOutput,
} from '@counterfoil/client/features/delivery';
import {describeBill, type DocumentContent} from '@counterfoil/domain/receipt';
import type {BillWithLines} from '@counterfoil/domain/schemas';
import {saveFile} from '../../platform/saveFile';
import {usePrint, type PaperName} from '../../printing';
import {useToast} from '../../ui';
import {renderDocument} from './renderDocument';

function openWhatsApp({
  phone,
  text,
}: {
  phone: string | null;
  text: string;
}): void {
  const digits = phone?.replace('+', '') ?? '';
  window.open(
    `https://wa.me/${digits}?text=${encodeURIComponent(text)}`,
    '_blank',
    'noreferrer',
  );
}

/** paper defaults to the one chosen for this browser. */
export function usePrintDocument(): (
  content: DocumentContent,
  paper?: PaperName,
) => Promise<boolean> {
  const print = usePrint();
  const [{browserPaper}] = usePrintSettings();
  return async (content, paper = browserPaper) => {
    await print(renderDocument(content, paper), paper);
    return true;
  };
}

export function usePrintBill(): (bill: BillWithLines) => void {
  const print = usePrintDocument();
  const {timeZone} = useCurrentStore();
  return bill => print(describeBill(bill, timeZone));
}

export function useDocumentOutput(): DocumentOutput {
  const showToast = useToast();
  const sharing = useDocumentSharing({
    openWhatsApp,
    shareFile: ({fileName, bytes, mimeType}) =>
      saveFile(fileName, bytes, mimeType),
    showError: message => showToast(message, {tone: 'danger'}),
  });
  return {...sharing, canPrint: true, print: usePrintDocument()};
}
