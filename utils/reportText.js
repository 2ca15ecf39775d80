import { formatCoordinate, isolateLeftToRight } from './coordinateText.js';

/** Returns the address of a report for display, or its coordinates when it has none. */
export function getReportLocationText(report) {
  return report.address ?? isolateLeftToRight(formatCoordinate(report));
}

/** Returns the text that shares a report: its `title`, address, coordinates and the link that opens it. */
export function createReportShareMessage(report, title) {
  return [title, report.address, formatCoordinate(report), `agadar://report/${report.id}`].filter(Boolean).join('\n');
}
