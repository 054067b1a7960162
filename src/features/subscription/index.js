export { useTier } from './hooks/useTier.js';
