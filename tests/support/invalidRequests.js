const LONE_SURROGATE = '\ud83d';

const INVALID_VALUES_BY_TYPE = {
  string: { mistyped: 1, oversized: 'a'.repeat(100_000), 'a lone surrogate': LONE_SURROGATE },
  number: { mistyped: 'text', 'too large': Number.MAX_VALUE, 'too small': -Number.MAX_VALUE },
  boolean: { mistyped: 'true' },
  array: { mistyped: {}, oversized: Array(200_000).fill(0) },
  object: { mistyped: [] },
};

function getType(value) {
  return Array.isArray(value) ? 'array' : typeof value;
}

/** Returns `{ path, value }` for every field of `container`, nested ones included. A path is `branches.0.name`. */
function listFields(container, pathPrefix = '') {
  return Object.entries(container).flatMap(([key, value]) => [
    { path: pathPrefix + key, value },
    ...(typeof value === 'object' ? listFields(value, `${pathPrefix}${key}.`) : []),
  ]);
}

function replaceField(container, [key, ...nestedKeys], value) {
  const fieldValue = nestedKeys.length > 0 ? replaceField(container[key], nestedKeys, value) : value;
  return Array.isArray(container) ? container.with(key, fieldValue) : { ...container, [key]: fieldValue };
}

/** Returns `{ description, data }` for each way to make one field of a `CALLABLES` entry's request invalid. */
export function listInvalidRequests({ request, optionalPaths = [], outOfRange = {} }) {
  const fieldRequests = listFields(request).flatMap(({ path, value }) => {
    const invalidValues = {
      ...INVALID_VALUES_BY_TYPE[getType(value)],
      ...(!optionalPaths.includes(path) && { missing: undefined, null: null }),
      ...(path in outOfRange && { 'out of range': outOfRange[path] }),
    };
    return Object.entries(invalidValues).map(([defect, invalidValue]) => ({
      description: `${path} is ${defect}`,
      data: replaceField(request, path.split('.'), invalidValue),
    }));
  });
  return [
    { description: 'data is null', data: null },
    { description: 'data is mistyped', data: 'text' },
    ...fieldRequests,
  ];
}
