import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { limits } from '@wedding/contract/limits';
import Fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, serializerCompiler } from 'fastify-type-provider-zod';
import { version } from '../../../package.json';
import type { Context } from '../context';
import { features } from '../features';
import { MINUTE } from '../lib/clock';
import { Refusal } from '../lib/refusal';
import { installErrorReplies, sendError } from './errors';
import { installGate } from './gate';
import { route } from './route';
import { installSecurityHeaders } from './security-headers';

/** Clients label a request that has no body too: some as JSON, and axios and curl as a form. */
function acceptEmptyBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) =>
    text ? parseJson(request, text, done) : done(null, undefined),
  );
  const message = 'Send a body as application/json, and an upload as multipart/form-data.';
  app.removeContentTypeParser('text/plain');
  app.addContentTypeParser<string>('*', { parseAs: 'string' }, (_request, text, done) =>
    done(text ? new Refusal('invalid_input', { message }) : null, undefined),
  );
}

export async function buildServer(context: Context): Promise<FastifyInstance> {
  const { settings } = context;
  // No request log: addresses can hold tokens. Failures go to context.logError.
  const app = Fastify({
    bodyLimit: limits.jsonBytes,
    // Long enough for a video on a poor connection.
    requestTimeout: 30 * MINUTE,
    trustProxy: settings.trustProxy.length > 0 && settings.trustProxy,
    return503OnClosing: false,
    frameworkErrors: (error, _request, reply) => void sendError(error, reply),
  });
  app.setSerializerCompiler(serializerCompiler);
  acceptEmptyBodies(app);
  installErrorReplies(app, context);
  installGate(app, context);
  await installSecurityHeaders(app, settings);
  await app.register(multipart);
  await app.register(websocket, { options: { maxPayload: 1024 } });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Wedding Companion', version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });

  route(app, {
    method: 'GET',
    url: '/openapi.json',
    summary: 'This document',
    access: 'public',
    handler: () => app.swagger(),
  });
  for (const feature of features) await feature(app, context);
  return app;
}
