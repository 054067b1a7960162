/** A racing boat's bow from the side, with its bow ball, above the water. Shapes are filled. */
export const LOGO_SHAPES = {
  viewBoxSize: 100,
  ball: { cx: 84, cy: 36, r: 11 },
  hullPath: 'M5 27L70 33.5V39C56 51 33 58 5 59Z',
  waterPath: 'M8 66h56a3 3 0 0 1 0 6H8a3 3 0 0 1 0-6zM76 66h16a3 3 0 0 1 0 6H76a3 3 0 0 1 0-6z',
};
