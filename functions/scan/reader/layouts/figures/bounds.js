// Bounds are { left, top, right, bottom } in pixels.
export const getHeight = ({ top, bottom }) => bottom - top;

export const getCenterY = ({ top, bottom }) => (top + bottom) / 2;

/** Negative when the bounds overlap horizontally. */
export function getHorizontalGap(first, second) {
  return Math.max(first.left, second.left) - Math.min(first.right, second.right);
}

/** Negative when the bounds overlap vertically. */
export function getVerticalGap(first, second) {
  return Math.max(first.top, second.top) - Math.min(first.bottom, second.bottom);
}

/** True when more than half of the shorter bounds is level with the taller. */
export function isSameLine(first, second) {
  return -getVerticalGap(first, second) > Math.min(getHeight(first), getHeight(second)) / 2;
}

export function getUnion(items) {
  return {
    left: Math.min(...items.map(({ left }) => left)),
    top: Math.min(...items.map(({ top }) => top)),
    right: Math.max(...items.map(({ right }) => right)),
    bottom: Math.max(...items.map(({ bottom }) => bottom)),
  };
}

export function sortFromLeft(items) {
  return items.toSorted((first, second) => first.left - second.left);
}

/** Lists the `items` to the right of `origin` on its line, nearest first. */
export function listFollowing(origin, items) {
  return sortFromLeft(items.filter((item) => item.left > origin.left && isSameLine(origin, item)));
}

/** Puts each item, in order, into the first group for which `belongsTo(group, item)` holds, or a new one. */
export function groupItems(items, belongsTo) {
  const groups = [];
  for (const item of items) {
    const group = groups.find((candidate) => belongsTo(candidate, item));
    if (group) group.push(item);
    else groups.push([item]);
  }
  return groups;
}
