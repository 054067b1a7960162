export { isSameWorkout } from './isSameWorkout.js';
export { joinPages } from './joinPages.js';
