import type { ReactNode } from 'react';

import type { Tone } from '../../../theme';

export const NAME_KEY = 'name';

/** A numeric column. Every table also has the name column, whose sort key is `NAME_KEY`. */
export interface TableColumn<Row, Key extends string = string> {
  key: Key;
  label: string;
  /** Relative to the other columns. */
  widthWeight: number;
  getValue: (row: Row) => number | null;
  formatValue: (value: number | null) => string;
  /** Replaces the formatted value. */
  renderCell?: (row: Row) => ReactNode;
}

export interface TableSort<Key extends string = string> {
  sortKey: Key | typeof NAME_KEY;
  isDescending: boolean;
}

export interface RowSummary {
  key: string;
  name: string;
  leading: ReactNode;
  subtitle?: string;
  subtitleTone?: Tone;
  /** Replaces the columns where they do not fit. Without it, they are listed below the name. */
  compact?: { details: string; averagePercent: number | null };
  onPress?: () => void;
}
