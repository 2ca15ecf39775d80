import { z } from 'zod';
import { createRefusal } from './refusals.js';

/** zod describes every invalid field, so its message can be many times the size of the request. */
const MAX_REFUSAL_MESSAGE_LENGTH = 1000;

/** Firestore rejects a string with a lone surrogate, which has no UTF-8 encoding. */
function hasWellFormedText(value) {
  return typeof value === 'string' ? value.isWellFormed() : Object.values(value ?? {}).every(hasWellFormedText);
}

function createInputRefusal(message) {
  return createRefusal('invalid-argument', 'invalid_input', message.slice(0, MAX_REFUSAL_MESSAGE_LENGTH));
}

/** Returns `data` as parsed by `schema`, and throws the refusal `invalid_input` when it does not match. */
export function parseInput(schema, data) {
  const result = schema.safeParse(data);
  if (!result.success) throw createInputRefusal(z.prettifyError(result.error));
  if (!hasWellFormedText(result.data)) throw createInputRefusal('A string in the request has a lone surrogate');
  return result.data;
}
