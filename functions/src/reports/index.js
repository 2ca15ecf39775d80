export { deleteReport } from './deleteReport.js';
export { getPhoto } from './getPhoto.js';
export { submitReport } from './submitReport.js';
export { updateReportNote } from './updateReportNote.js';
export { uploadPhoto } from './uploadPhoto.js';
export { writeReportAddress } from './writeReportAddress.js';
