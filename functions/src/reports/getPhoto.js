import { z } from 'zod';
import { defineHttpEndpoint } from '../core/definitions.js';

const photoPathSchema = z.templateLiteral([z.uuid(), '.jpg']);

/** Serves a photo to anyone who has its unguessable URL. `private` keeps erased photos out of shared caches. */
export const getPhoto = defineHttpEndpoint({
  options: { memory: '512MiB', concurrency: 40 },
  async handler(request, response, { mediaStore }) {
    if (!['GET', 'HEAD'].includes(request.method)) {
      response.set('Allow', 'GET, HEAD').sendStatus(405);
      return;
    }
    const path = photoPathSchema.safeParse(request.query.path);
    const bytes = path.success ? await mediaStore.download(path.data) : null;
    if (!bytes) {
      response.sendStatus(404);
      return;
    }
    response.set({ 'Cache-Control': 'private, max-age=3600', 'X-Content-Type-Options': 'nosniff' });
    response.type('jpeg').send(bytes);
  },
});
