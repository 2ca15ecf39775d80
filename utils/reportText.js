import { formatCoordinate } from './coordinateText.js';

/** Returns the text that shares a report: its `title`, address, coordinates and the link that opens it. */
export function createReportShareMessage(report, title) {
  return [title, report.address, formatCoordinate(report), `agadar://report/${report.id}`].filter(Boolean).join('\n');
}
