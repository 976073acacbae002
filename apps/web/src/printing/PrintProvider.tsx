import {
  createContext,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {createPortal} from 'react-dom';
import {useRequiredContext} from '../hooks/useRequiredContext';
import {
  createPageRule,
  getContentWidthMm,
  getPaperSize,
  type PaperName,
  type PaperSize,
} from './paper';

/** Resolves when the print dialog closes. A browser never reports whether anything was printed. */
type Print = (
  content: ReactNode,
  paper: PaperName | PaperSize,
) => Promise<void>;

interface PrintJob {
  content: ReactNode;
  paperSize: PaperSize;
  onFinish: () => void;
}

const PrintContext = createContext<Print | null>(null);

export function usePrint(): Print {
  return useRequiredContext(PrintContext, 'PrintProvider');
}

/** Lays the job out off screen at its paper width. The print style sheet hides everything else. */
function PrintDocument({job}: {job: PrintJob}): ReactElement {
  const rootRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    // The Content-Security-Policy refuses a <style> element but allows a constructed style sheet.
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(
      createPageRule(job.paperSize, rootRef.current?.offsetHeight ?? 0),
    );
    document.adoptedStyleSheets = [styleSheet];
    window.addEventListener('afterprint', job.onFinish);
    // window.print() blocks, so it runs after React has finished this commit.
    const timeoutId = setTimeout(() => window.print());
    return () => {
      clearTimeout(timeoutId);
      window.removeEventListener('afterprint', job.onFinish);
      document.adoptedStyleSheets = [];
    };
  }, [job]);

  return createPortal(
    <div
      ref={rootRef}
      data-print-root
      style={{width: `${getContentWidthMm(job.paperSize)}mm`}}
      className="flow-root bg-white text-black [--color-border:black] not-print:invisible not-print:fixed not-print:top-0">
      {job.content}
    </div>,
    document.body,
  );
}

export function PrintProvider({children}: {children: ReactNode}): ReactElement {
  const [job, setJob] = useState<PrintJob | null>(null);
  const print = useCallback<Print>(async (content, paper) => {
    await new Promise<void>(resolve =>
      setJob({
        content,
        paperSize: getPaperSize(paper),
        onFinish: () => resolve(),
      }),
    );
    setJob(null);
  }, []);

  return (
    <PrintContext value={print}>
      {children}
      {job && <PrintDocument job={job} />}
    </PrintContext>
  );
}
