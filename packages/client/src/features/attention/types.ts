/** A screen that the phone and the web each open in their own way. */
export type AttentionTarget =
  | {screen: 'bill'; billId: string}
  | {screen: 'item'; itemId: string}
  | {screen: 'counters'};

/** Selects a group's icon. */
export type AttentionTopic =
  'sync' | 'item' | 'customer' | 'bill' | 'return' | 'clock' | 'counter';

export interface AttentionAction {
  label: string;
  variant: 'primary' | 'secondary' | 'ghost';
  isRunning: boolean;
  isDisabled: boolean;
  run: () => void;
}

export interface AttentionRow<Action = AttentionAction> {
  id: string;
  message: string;
  captions: string[];
  actions: Action[];
}

/** Rows with one cause, which share their advice. */
export interface AttentionGroup<Action = AttentionAction> {
  id: string;
  topic: AttentionTopic;
  tone: 'danger' | 'warning';
  title: string;
  advice: string;
  /** Includes the rows that are not shown yet. */
  rowCount: number;
  rows: AttentionRow<Action>[];
  actions: Action[];
}
