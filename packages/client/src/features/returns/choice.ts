/** The props of a single-choice control. */
export interface Choice<Value extends string = string> {
  label: string;
  options: {value: Value; label: string}[];
  value: Value;
  onChange(value: Value): void;
}
