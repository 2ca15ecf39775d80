const executorByTaskName = new Map();

/** The names of the tasks that the system currently runs. The expo-location mock adds and removes them. */
export const registeredTaskNames = new Set();

beforeEach(() => registeredTaskNames.clear());

export function defineTask(taskName, executor) {
  executorByTaskName.set(taskName, executor);
}

export async function isTaskRegisteredAsync(taskName) {
  return registeredTaskNames.has(taskName);
}

/** Runs a task as the system does. `body` is `{ data, error }`. */
export function executeTask(taskName, body) {
  if (!executorByTaskName.has(taskName)) throw new Error(`defineTask was not called for taskName "${taskName}"`);
  return executorByTaskName.get(taskName)(body);
}
