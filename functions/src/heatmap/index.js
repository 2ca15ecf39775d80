export { updateHeatmap } from './updateHeatmap.js';
