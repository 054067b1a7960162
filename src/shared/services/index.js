export { ServicesContext, useServices } from './ServicesContext.js';
