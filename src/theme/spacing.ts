export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;

export const radius = {sm: 12, md: 16, lg: 20, full: 999} as const;

export const MIN_TOUCH_SIZE = 44;

/** Content keeps this column width on tablets. */
export const MAX_CONTENT_WIDTH = 600;
