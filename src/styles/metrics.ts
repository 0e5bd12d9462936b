export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { control: 12, row: 15, sheet: 20, hero: 26, pill: 32 } as const;

export const GUTTER = space.xl;

/** The least height and width of anything that can be tapped. */
export const TARGET = 44;

/** Content stops growing here, on a tablet or a phone held sideways. */
export const MAX_WIDTH = 560;
