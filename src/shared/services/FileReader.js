/**
 * Reads a file that the user chose in the document picker.
 *
 * @typedef {object} FileReader
 * @property {(asset: import('expo-document-picker').DocumentPickerAsset) => Promise<string>} readText
 *   Decodes the file as UTF-8.
 */

export {};
