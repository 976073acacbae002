import type {ReactElement} from 'react';

export function MessageBubble({message}: {message: string}): ReactElement {
  return (
    <p className="max-w-xl rounded-card rounded-bl-sm bg-accent/15 px-4 py-3 wrap-anywhere whitespace-pre-wrap">
      {message}
    </p>
  );
}
