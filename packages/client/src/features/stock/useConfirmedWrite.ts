import {useRef, useState} from 'react';
import type {Confirm, ConfirmPrompt} from '../prompts';

/** The app's confirmation dialog and success toast. */
export interface Feedback {
  confirm: Confirm;
  showToast(message: string): void;
}

interface ConfirmedWrite {
  /** Never rejects, and is ignored while an earlier call is pending. */
  runWrite(
    prompt: ConfirmPrompt,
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
    async runWrite(prompt, write, successMessage) {
      if (isPending.current) {
        return;
      }
      isPending.current = true;
      setError(null);
      try {
        if (await confirm(prompt)) {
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
