export { findRoutes } from './findRoutes.js';
