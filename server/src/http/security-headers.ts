import type { OutgoingHttpHeaders } from 'node:http';
import helmet from '@fastify/helmet';
import Fastify, { type FastifyInstance } from 'fastify';
import type { Settings } from '../settings';

const dataHeaders = ['x-content-type-options', 'strict-transport-security'];

/** Helmet's headers, asked for once: it would work them out again on every request. */
async function pageHeaders(publicUrl: string | undefined): Promise<OutgoingHttpHeaders> {
  const self = "'self'";
  const localData = [self, 'blob:', 'data:'];
  const https = publicUrl?.startsWith('https:') ?? false;
  const directives = {
    'default-src': [self],
    'script-src': [self, "'wasm-unsafe-eval'"],
    'style-src': [self, "'unsafe-inline'"],
    'img-src': localData,
    'media-src': localData,
    'font-src': localData,
    // Older Safari doesn't count a socket as 'self'.
    'connect-src': publicUrl ? [...localData, publicUrl.replace(/^http/, 'ws')] : localData,
    'worker-src': [self, 'blob:'],
    'object-src': ["'none'"],
    'base-uri': [self],
    'form-action': [self],
    'frame-ancestors': [self],
  };
  const sample = Fastify();
  await sample.register(helmet, {
    strictTransportSecurity: https && { includeSubDomains: false },
    // Browsers ignore these two over plain HTTP, with a warning.
    crossOriginOpenerPolicy: https,
    originAgentCluster: https,
    contentSecurityPolicy: { useDefaults: false, directives },
  });
  sample.get('/', (_request, reply) => reply.getHeaders());
  return (await sample.inject('/')).json<OutgoingHttpHeaders>();
}

export async function installSecurityHeaders(app: FastifyInstance, { publicUrl }: Settings): Promise<void> {
  const forPages = await pageHeaders(publicUrl);
  // What needs a session is only ever data, and the other headers would be larger than most such replies.
  const forData = {
    ...Object.fromEntries(Object.entries(forPages).filter(([name]) => dataHeaders.includes(name))),
    'content-security-policy': "default-src 'none';frame-ancestors 'none'",
  };
  app.addHook('onRequest', (request, reply, done) => {
    const { access = 'public' } = request.routeOptions.config;
    reply.headers(access === 'public' ? forPages : forData);
    done();
  });
}
