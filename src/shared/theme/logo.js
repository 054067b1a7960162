/** A racing boat's bow from above, with its bow ball over the finish line. Shapes are filled. */
export const LOGO_SHAPES = {
  viewBoxSize: 100,
  ball: { cx: 50, cy: 17, r: 11 },
  hullPath: 'M47.5 32h5C60 49 66 70 68 94H57L50 66 43 94H32C34 70 40 49 47.5 32Z',
  finishLinePath: 'M10 15h22v4H10zM68 15h22v4H68z',
};
