export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const RADII = { button: 8, row: 12, card: 16, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const TABLET_MIN_WIDTH = 768;
export const SIDE_PANE_WIDTH = 360;
export const MAX_COLUMN_WIDTH = 640;

export const ANIMATION_DURATION_MS = 250;
export const FLOATING_SHADOW = '0 2px 8px rgba(0, 0, 0, 0.16)';
