import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');
export const LOCALES_DIRECTORY = path.join(PROJECT_DIRECTORY, 'locales');
export const IMPORTED_REGIONS_DIRECTORY = path.join(PROJECT_DIRECTORY, 'functions/regions');
export const SAMPLE_REGIONS_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/.cache/regions');
