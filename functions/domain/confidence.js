/** A scanned value whose confidence is below this is highlighted for the rower to check. */
export const LOW_CONFIDENCE_THRESHOLD = 0.6;
