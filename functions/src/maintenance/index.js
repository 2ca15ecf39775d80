export { deleteExpiredData } from './deleteExpiredData.js';
export { expireReports } from './expireReports.js';
