import {useState} from 'react';
import {useErrorMessage} from '../../services';
import type {Confirm, ConfirmPrompt} from '../prompts';
import type {AttentionAction, AttentionTarget} from './types';

export interface CommandResult {
  message: string;
  tone: 'success' | 'warning' | 'danger';
}

/** What a button does: it opens target, or calls execute once prompt is confirmed. */
export type Command = Pick<AttentionAction, 'label' | 'variant'> &
  (
    | {target: AttentionTarget}
    | {prompt?: ConfirmPrompt; execute: () => Promise<CommandResult | void>}
  );

export interface CommandHandlers {
  openTarget: (target: AttentionTarget) => void;
  confirm: Confirm;
  showResult: (result: CommandResult) => void;
}

/** Returns a function that turns the commands of a row or group into buttons. One of them runs at a time. */
export function useBindCommands({
  openTarget,
  confirm,
  showResult,
}: CommandHandlers): (
  ownerId: string,
  commands: Command[],
) => AttentionAction[] {
  const getErrorMessage = useErrorMessage();
  const [runningIndexes, setRunningIndexes] = useState<
    Record<string, number | undefined>
  >({});

  async function runCommand(
    ownerId: string,
    command: Command,
    index: number,
  ): Promise<void> {
    if ('target' in command) {
      return openTarget(command.target);
    }
    if (command.prompt && !(await confirm(command.prompt))) {
      return;
    }
    setRunningIndexes(indexes => ({...indexes, [ownerId]: index}));
    try {
      const result = await command.execute();
      if (result) {
        showResult(result);
      }
    } catch (error) {
      showResult({message: getErrorMessage(error), tone: 'danger'});
    }
    setRunningIndexes(indexes => ({...indexes, [ownerId]: undefined}));
  }

  return (ownerId, commands) =>
    commands.map((command, index) => ({
      label: command.label,
      variant: command.variant,
      isRunning: runningIndexes[ownerId] === index,
      isDisabled: runningIndexes[ownerId] !== undefined,
      run: () => void runCommand(ownerId, command, index),
    }));
}
