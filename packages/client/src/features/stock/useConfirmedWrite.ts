import {useRef, useState} from 'react';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

/** The app's confirmation dialog and success toast. */
export interface Feedback {
  confirm(question: Question): Promise<boolean>;
  showToast(message: string): void;
}

interface ConfirmedWrite {
  /** Never rejects, and is ignored while an earlier call is pending. */
  runWrite(
    question: Question,
    write: () => unknown,
    successMessage: string,
  ): Promise<void>;
  error: unknown;
}

export function useConfirmedWrite({
  confirm,
  showToast,
}: Feedback): ConfirmedWrite {
  const isPending = useRef(false);
  const [error, setError] = useState<unknown>(null);
  return {
    error,
    async runWrite(question, write, successMessage) {
      if (isPending.current) {
        return;
      }
      isPending.current = true;
      setError(null);
      try {
        if (await confirm(question)) {
          await write();
          showToast(successMessage);
        }
      } catch (writeError) {
        setError(writeError);
      } finally {
        isPending.current = false;
      }
    },
  };
}
