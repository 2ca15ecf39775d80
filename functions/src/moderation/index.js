export { moderateReport } from './moderateReport.js';
