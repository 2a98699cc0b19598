export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}

export interface SelectProps {
  label: string;
  options: readonly Option[];
  value: string;
  onChange: (value: string) => void;
  disabled?: boolean;
}

export const optionsOf = <Value extends string>(labels: Record<Value, string>): Option<Value>[] =>
  Object.entries<string>(labels).map(([value, label]) => ({ value: value as Value, label }));
