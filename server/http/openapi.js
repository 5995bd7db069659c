import { readFileSync } from 'node:fs';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { accessOf } from './access.js';
import { errorBody } from './errors.js';

const { version } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url), 'utf8'));

function transform({ schema = {}, ...input }) {
  const access = accessOf(input.route);
  const security = access.includes('public') ? [] : access.map((kind) => ({ [kind]: [] }));
  const response = { ...schema.response, default: errorBody };
  return jsonSchemaTransform({ ...input, schema: { ...schema, security, response } });
}

export async function describeApi(app) {
  const bearer = { type: 'http', scheme: 'bearer' };
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Health Score Coach', version },
      components: { securitySchemes: { phone: bearer, watch: bearer, feed: bearer } },
    },
    transform,
  });
  app.get('/api/openapi.json', { config: { access: ['public'] }, schema: { hide: true } }, () => app.swagger());
}
