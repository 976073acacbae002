import type {ReactElement} from 'react';
import {KeyHint} from '../../ui';

interface KeyLegendProps {
  keys: string[];
  label: string;
}

export function KeyLegend({keys, label}: KeyLegendProps): ReactElement {
  return (
    <p className="flex items-center gap-1 text-xs text-secondary max-sm:hidden">
      {keys.map(key => (
        <KeyHint key={key}>{key}</KeyHint>
      ))}
      <span className="pl-0.5">{label}</span>
    </p>
  );
}
