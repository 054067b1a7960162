/** @returns {import('../../src/shared/services/MediaStore.js').MediaStore} */
export function createMemoryMediaStore({ createId }) {
  const base64ByImageRef = new Map();
  return {
    async put(base64) {
      const imageRef = createId();
      base64ByImageRef.set(imageRef, base64);
      return imageRef;
    },
    async get(imageRef) {
      return base64ByImageRef.get(imageRef) ?? null;
    },
    async delete(imageRef) {
      base64ByImageRef.delete(imageRef);
    },
  };
}
