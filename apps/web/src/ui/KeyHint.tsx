import type {ReactElement} from 'react';

interface KeyHintProps {
  children: string;
}

/** Shows a keyboard shortcut. It is hidden on narrow screens, which rarely have a keyboard. */
export function KeyHint({children}: KeyHintProps): ReactElement {
  return (
    <kbd className="inline-block min-w-5 shrink-0 rounded-md border border-b-2 border-current/35 px-1 text-center font-sans text-[0.6875rem]/4 font-semibold max-sm:hidden">
      {children}
    </kbd>
  );
}
