// A transform is a row-major 3x3 homography. It maps an output position to its source position.

export const createTranslation = (x, y) => [1, 0, x, 0, 1, y, 0, 0, 1];

export const createScaling = (x, y = x) => [x, 0, 0, 0, y, 0, 0, 0, 1];

export function createRotation(angleRad) {
  const cos = Math.cos(angleRad);
  const sin = Math.sin(angleRad);
  return [cos, -sin, 0, sin, cos, 0, 0, 0, 1];
}

function multiplyTransforms(a, b) {
  return a.map((_, index) => {
    const column = index % 3;
    const rowStart = index - column;
    return a[rowStart] * b[column] + a[rowStart + 1] * b[column + 3] + a[rowStart + 2] * b[column + 6];
  });
}

/** The last transform is applied first. */
export const composeTransforms = (...transforms) => transforms.reduce(multiplyTransforms);

export function transformPoint([a, b, c, d, e, f, g, h, i], { x, y }) {
  const depth = g * x + h * y + i;
  return { x: (a * x + b * y + c) / depth, y: (d * x + e * y + f) / depth };
}

/** The smallest upright rectangle that holds `points`. */
export function findBounds(points) {
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  return { left: Math.min(...xs), top: Math.min(...ys), right: Math.max(...xs), bottom: Math.max(...ys) };
}
