/** The tints of icon tiles. Each is legible in both schemes. */
export const ICON_COLORS = {
  red: '#E2554E',
  orange: '#E8682C',
  amber: '#C9820E',
  teal: '#1BA390',
  indigo: '#6C7FE0',
  purple: '#A06BE0',
};
