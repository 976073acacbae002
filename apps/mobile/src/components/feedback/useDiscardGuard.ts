import {useDiscardPrompt} from '@counterfoil/client/features/prompts';
import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useConfirm} from './FeedbackProvider';

export function useConfirmDiscard(): () => Promise<boolean> {
  const confirm = useConfirm();
  const prompt = useDiscardPrompt();
  return () => confirm(prompt);
}

/**
 * Asks before the screen is left while isDirty is true. Returns a function
 * that disables the guard; call it after a save, before navigating.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isDisabled = useRef(false);

  usePreventRemove(isDirty, async ({data}) => {
    if (isDisabled.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isDisabled.current = true;
  };
}
