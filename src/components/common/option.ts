import type { IconName } from '../../types/icons';

export type OptionValue = string | number | boolean | null;

/** One choice of a selector, segmented control or option sheet. */
export interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
  /** A second line; only option sheets show it. */
  description?: string;
  icon?: IconName;
}

export interface SelectorProps<Value extends OptionValue> {
  /** The name of the choice as a whole. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  disabled?: boolean;
}
