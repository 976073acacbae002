import {useState} from 'react';
import {useAppDispatch} from '../../store';
import {addSerialNumberToDraft, type EntryResult} from './draftThunks';

export interface SerialNumberInput {
  text: string;
  error: string | null;
  setText(text: string): void;
  /** Adds the typed serial number, if any. Returns false when it was refused. */
  submitText(): boolean;
  addScanned(serialNumber: string): EntryResult;
}

export function useSerialNumberInput(lineId: string): SerialNumberInput {
  const dispatch = useAppDispatch();
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);

  function addSerialNumber(serialNumber: string): EntryResult {
    const result = dispatch(addSerialNumberToDraft(lineId, serialNumber));
    setError(result.status === 'accepted' ? null : result.message);
    setText(result.status === 'accepted' ? '' : text);
    return result;
  }

  return {
    text,
    error,
    setText(nextText) {
      setText(nextText);
      setError(null);
    },
    submitText: () =>
      text.trim() === '' || addSerialNumber(text).status === 'accepted',
    addScanned: addSerialNumber,
  };
}
