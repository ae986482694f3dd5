import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';

export async function installSecurityHeaders(app: FastifyInstance, { publicUrl }: Settings): Promise<void> {
  const self = "'self'";
  const localData = [self, 'blob:', 'data:'];
  const https = publicUrl?.startsWith('https:') ?? false;
  // Joined once here, since helmet's plugin would parse it again for each request.
  const policy = Object.entries({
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
  })
    .map(([directive, sources]) => [directive, ...sources].join(' '))
    .join(';');
  app.addHook('onRequest', (_request, reply, done) => {
    reply.raw.setHeader('content-security-policy', policy);
    done();
  });
  await app.register(helmet, {
    strictTransportSecurity: https && { includeSubDomains: false },
    // Browsers ignore these two over plain HTTP, with a warning.
    crossOriginOpenerPolicy: https,
    originAgentCluster: https,
    contentSecurityPolicy: false,
  });
}
