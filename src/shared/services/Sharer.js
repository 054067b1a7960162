/**
 * Opens the system share sheet. Both methods resolve when the sheet closes, shared or not.
 *
 * @typedef {object} Sharer
 * @property {(uri: string) => Promise<void>} shareImage `uri` addresses a PNG image.
 * @property {(file: { name: string, mimeType: string, text: string }) => Promise<void>} shareTextFile
 */

export {};
