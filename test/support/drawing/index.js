export { APP_SCREENS, createSplitsTable } from './appScreens.js';
export { createWorkoutArbitrary, WORKOUT_KINDS } from './arbitraries.js';
export {
  assertFieldsEqual,
  listHighlightedFields,
  pickFields,
  pickRows,
  SUMMARY_FIELDS,
  WORK_FIELDS,
} from './assertions.js';
export { createLiveScene, drawLiveScreen } from './liveScreen.js';
export { getExpectedPage, getExpectedWorkout, getMemoryPage, listPageStarts } from './memoryPage.js';
export { createMemoryScene, drawMemoryScreen } from './memoryScreen.js';
export { NON_RESULT_SCREENS } from './nonResultScreens.js';
export { createPageResult } from './pageResults.js';
export { createScreenshotScene, drawScreenshot } from './screenshot.js';
export { screenshotArbitrary } from './screenshotArbitrary.js';
export { createTextScene } from './textScene.js';
export { buildWorkout, SAMPLE_WORKOUT } from './workouts.js';
