import type { Glyph } from '../common/Icon';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
  icon?: Glyph;
}
