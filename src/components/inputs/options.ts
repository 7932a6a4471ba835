import type {IconComponent} from '../Icon';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconComponent;
}

export interface SelectionProps<Value> {
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}
