import { findPerspective } from '../picture/findPerspective.js';
import { flattenLighting } from '../picture/flattenLighting.js';
import {
  composeTransforms,
  createRotation,
  createScaling,
  createTranslation,
} from '../picture/transforms.js';
import { warpImage } from '../picture/warpImage.js';

/** The distance between lines in a straightened block. It gives the recogniser two steps a digit. */
export const PITCH_PX = 36;

// The margins take in short or faint text that the first, coarse detection missed.
const MARGIN_PITCHES = { left: 2, top: 2.5, right: 3, bottom: 2.5 };
const MIN_TEXT_WIDTH_PITCHES = 10;
// Twice a monitor's screen. Bounds the work on a page of prose.
const MAX_EDGE_PITCHES = 36;
const PREVIEW_PITCH_PX = 16;

/** Cuts a text block out of `image`, as seen from straight ahead and scaled to `PITCH_PX`. */
export function straightenBlock(image, { bounds, pitchPx }, angleRad) {
  // Where glare hid one side of the screen from the detector, it is not known which.
  const shortfallPitches = Math.max(0, MIN_TEXT_WIDTH_PITCHES - (bounds.right - bounds.left) / pitchPx);
  const left = bounds.left - (MARGIN_PITCHES.left + shortfallPitches) * pitchPx;
  const top = bounds.top - MARGIN_PITCHES.top * pitchPx;
  const edgesInPitches = [
    (bounds.right - left) / pitchPx + MARGIN_PITCHES.right + shortfallPitches,
    (bounds.bottom - top) / pitchPx + MARGIN_PITCHES.bottom,
  ];
  const computeSize = (outputPitchPx) =>
    edgesInPitches.map((edge) => Math.round(Math.min(edge, MAX_EDGE_PITCHES) * outputPitchPx));

  const levelling = composeTransforms(
    createRotation(angleRad),
    createTranslation(left, top),
    createScaling(pitchPx / PREVIEW_PITCH_PX),
  );
  const preview = warpImage(image, levelling, ...computeSize(PREVIEW_PITCH_PX));
  const perspective = findPerspective(flattenLighting(preview, PREVIEW_PITCH_PX));
  const transform = composeTransforms(levelling, perspective, createScaling(PREVIEW_PITCH_PX / PITCH_PX));
  return warpImage(image, transform, ...computeSize(PITCH_PX));
}
