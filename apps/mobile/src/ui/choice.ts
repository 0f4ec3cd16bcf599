export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
  disabled?: boolean;
  /** The label's language, where it is not the app's. */
  lang?: string;
}

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}
