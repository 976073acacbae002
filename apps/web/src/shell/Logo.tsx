import type {ReactElement} from 'react';

export function Logo({className}: {className: string}): ReactElement {
  return (
    <img
      src={`${import.meta.env.BASE_URL}icon.svg`}
      alt=""
      className={className}
    />
  );
}
