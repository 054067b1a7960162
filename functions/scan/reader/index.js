import { LAYOUTS } from './layouts/index.js';
import { decodeImage } from './picture/decodeImage.js';
import { createFailedResult, createParsedResult } from './result.js';
import { listScenes } from './scene.js';
import { loadModels } from './text/models.js';

async function readScene(scene) {
  for (const readLayout of LAYOUTS) {
    const reading = await readLayout(scene);
    if (reading) return createParsedResult(reading, scene.rawText);
  }
  return null;
}

/** Loads the models and returns the reader. docs/scanning.md describes its steps and its result. */
export async function createReader() {
  const models = await loadModels();
  return {
    /** Resolves to `{ status, rawText, parsed, confidence }`, or rejects with `InvalidImageError`. */
    async readImage(bytes) {
      const scenes = await listScenes(models, await decodeImage(bytes));
      for (const scene of scenes) {
        const result = await readScene(scene);
        if (result) return result;
      }
      return createFailedResult(scenes[0].rawText);
    },
  };
}
