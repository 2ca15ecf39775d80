import * as account from './account/index.js';
import * as auth from './auth/index.js';
import * as geo from './geo/index.js';
import * as heatmap from './heatmap/index.js';
import * as maintenance from './maintenance/index.js';
import * as moderation from './moderation/index.js';
import * as push from './push/index.js';
import * as reports from './reports/index.js';
import * as rewards from './rewards/index.js';
import * as routes from './routes/index.js';
import * as votes from './votes/index.js';

const FEATURES = [account, auth, geo, heatmap, maintenance, moderation, push, reports, rewards, routes, votes];

/**
 * Returns every Cloud Function by name. `createDependencies` runs once, on the first invocation, because the process
 * that discovers the functions has no environment or secrets.
 */
export function createFunctions(createDependencies) {
  let dependencies;
  const getDependencies = () => (dependencies ??= createDependencies());
  const definitions = FEATURES.flatMap((feature) => Object.entries(feature));
  return Object.fromEntries(definitions.map(([name, createFunction]) => [name, createFunction(getDependencies)]));
}
