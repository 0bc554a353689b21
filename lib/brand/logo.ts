/** A disc of light, split along a fault. The paths use a 100 × 100 view box. */
export const LOGO_SHAPES = [
  { path: 'M55.5 23.9A29 29 0 0 0 37.5 79.1L51.5 54.5L41.5 48.5Z', color: '#FFFFFF' },
  { path: 'M62.5 20.9A29 29 0 0 1 44.5 76.1L58.5 51.5L48.5 45.5Z', color: '#FDE68A' },
];
