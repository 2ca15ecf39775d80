/** For functions that load POIs or addresses. docs/benchmarks.md has the measured memory of each index. */
export const GAZETTEER_FUNCTION_OPTIONS = { memory: '512MiB' };

/** Search holds the names of all regions, and its requests are CPU-bound. */
export const SEARCH_FUNCTION_OPTIONS = { memory: '1GiB', concurrency: 20 };
