export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radii = {
  xs: 4,
  sm: 8,
  row: 12,
  lg: 16,
  card: 20,
  pill: 999,
} as const;

/** The least height and width of whatever can be tapped. */
export const TOUCH_TARGET = 44;

/** Content keeps to a column this wide on a tablet and in landscape. */
export const COLUMN_WIDTH = 640;
