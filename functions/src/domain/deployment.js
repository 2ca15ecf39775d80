export const FUNCTIONS_REGION = 'europe-west3';

/** Returns the deployed name of a function: the entries export all functions as one group named `api`. */
export function getDeployedFunctionName(functionName) {
  return `api-${functionName}`;
}
