import {useState} from 'react';
import {useAppStore} from '../../store';
import {selectNeedsShift} from './shiftSelectors';
import type {ShiftEntryFormProps} from './useShiftEntryForm';

interface ShiftGuard {
  /** Returns false, and sets shiftPrompt, when the store uses shifts and none is open. */
  ensureShift(): boolean;
  /** The props of the form that asks for the opening cash. */
  shiftPrompt: ShiftEntryFormProps | null;
}

/** Calls resumeAction once the prompt has opened a shift. */
export function useShiftGuard(resumeAction: () => unknown): ShiftGuard {
  const {getState} = useAppStore();
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  return {
    ensureShift() {
      const needsShift = selectNeedsShift(getState());
      setIsPromptOpen(needsShift);
      return !needsShift;
    },
    shiftPrompt: isPromptOpen
      ? {
          kind: 'open',
          onClose: () => setIsPromptOpen(false),
          onSaved: resumeAction,
        }
      : null,
  };
}
