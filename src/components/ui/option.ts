export interface Option<Value> {
  value: Value;
  label: string;
  /** Other names to find it by. */
  keywords?: string[];
}

/** The options of a table of labels, in its order. */
export function optionsOf<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map(value => ({ value, label: labels[value] }));
}

export interface ChoiceProps<Value> {
  options: Option<Value>[];
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
}
