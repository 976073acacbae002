import {useState} from 'react';

/** Local state that starts from `value` and follows it whenever it changes. */
export function useDraftValue(
  value: string,
): [string, (draft: string) => void] {
  const [previousValue, setPreviousValue] = useState(value);
  const [draft, setDraft] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setDraft(value);
  }
  return [draft, setDraft];
}
