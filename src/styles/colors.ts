/**
 * Every colour in the app and its widget. On a card only `text` is readable:
 * `textSecondary` is for the ground, sheets and panels.
 */
export const colors = {
  ground: '#1C1B4D',
  /** Sunk into the ground: fields and the event preview. */
  well: '#141339',
  /** Raised from the ground: groups of rows, menus and dialogs. */
  panel: '#292868',
  divider: '#3B3A80',
  outline: '#7B72C9',

  cardTop: '#6B58FF',
  cardBottom: '#3621DC',
  /** Between the two, for where no gradient is drawn. */
  card: '#503CEE',

  text: '#FFFFFF',
  textSecondary: '#B3ADE6',
  accent: '#BDB4FF',
  warning: '#FFD27A',
  danger: '#FFA3AE',
  success: '#86E8BC',

  /** Darkens a card, for a badge on it. */
  shade: 'rgba(20, 19, 57, 0.36)',
  /** Lightens a panel, for skeletons and tracks. */
  veil: 'rgba(255, 255, 255, 0.14)',
  backdrop: 'rgba(6, 5, 26, 0.66)',
  glow: 'rgba(107, 88, 255, 0.32)',
} as const;
