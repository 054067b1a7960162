/** Input that is refused before any text is read. */
export class InvalidImageError extends Error {
  /** @param {'empty'|'too-many-bytes'|'too-many-pixels'|'not-an-image'|'truncated'} reason */
  constructor(reason, options) {
    super(`Invalid image: ${reason}`, options);
    this.name = 'InvalidImageError';
    this.reason = reason;
  }
}
