import { z } from 'zod';
import { createBoundedArraySchema } from '../../../functions/src/domain/commonSchemas.js';

const schema = createBoundedArraySchema(z.string(), 2);

it('validates the items of an array of the maximum length', () => {
  expect(schema.safeParse(['text', 0]).error.issues).toMatchObject([{ code: 'invalid_type', path: [1] }]);
});

it('reports only the length of an oversized array', () => {
  expect(schema.safeParse([0, 0, 0]).error.issues).toMatchObject([{ code: 'too_big' }]);
});
