/**
 * Holds a scanned photo from capture until its review ends. Bytes are base64-encoded JPEG data, the
 * form that both a callable and a data URI take.
 *
 * @typedef {object} MediaStore
 * @property {(base64: string) => Promise<string>} put Resolves to a new, globally unique imageRef.
 * @property {(imageRef: string) => Promise<string | null>} get Resolves to null for an unknown imageRef.
 * @property {(imageRef: string) => Promise<void>} delete Does nothing for an unknown imageRef.
 */

export {};
