import { tokenizeText } from '../../functions/src/geo/search/tokenize.js';
import { isInsideOutline } from '../../functions/src/geo/shapes.js';
import { createBoxIndex } from '../../functions/src/geo/spatialIndexes.js';
import { readNames } from './readTags.js';

function listNameKeys({ tags }) {
  return Object.values(readNames(tags) ?? {}).map((name) => tokenizeText(name).join(''));
}

function haveConflictingNames(first, second) {
  const [firstKeys, secondKeys] = [first, second].map(listNameKeys);
  return firstKeys.length > 0 && secondKeys.length > 0 && !firstKeys.some((key) => secondKeys.includes(key));
}

/**
 * Merges each node into the outline around it, unless their names differ: one thing is often mapped as both. The result
 * has the outline's id, the node's position and the tags of both. All `features` must be of the same category.
 */
export function mergeNodesIntoOutlines(features) {
  const featuresById = new Map(features.map((feature) => [feature.id, feature]));
  const outlinedFeatures = features.filter(({ outline }) => outline);
  const outlineIndex = createBoxIndex(outlinedFeatures, ({ box }) => box);

  for (const node of features.filter(({ type }) => type === 'node')) {
    const container = outlineIndex
      .findIntersecting(node.box)
      .map(({ id }) => featuresById.get(id))
      .find((feature) => !haveConflictingNames(node, feature) && isInsideOutline(node.center, feature.outline));
    if (!container) continue;
    featuresById.set(container.id, { ...container, center: node.center, tags: { ...container.tags, ...node.tags } });
    featuresById.delete(node.id);
  }
  return [...featuresById.values()];
}
