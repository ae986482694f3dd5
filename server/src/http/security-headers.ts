import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';

export async function installSecurityHeaders(app: FastifyInstance, { publicUrl }: Settings): Promise<void> {
  const self = "'self'";
  const localData = [self, 'blob:', 'data:'];
  const https = publicUrl?.startsWith('https:') ?? false;
  await app.register(helmet, {
    strictTransportSecurity: https && { includeSubDomains: false },
    // Browsers ignore these two over plain HTTP, with a warning.
    crossOriginOpenerPolicy: https,
    originAgentCluster: https,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [self],
        scriptSrc: [self, "'wasm-unsafe-eval'"],
        styleSrc: [self, "'unsafe-inline'"],
        imgSrc: localData,
        mediaSrc: localData,
        fontSrc: localData,
        // Older Safari doesn't count a socket as 'self'.
        connectSrc: publicUrl ? [...localData, publicUrl.replace(/^http/, 'ws')] : localData,
        workerSrc: [self, 'blob:'],
        objectSrc: ["'none'"],
        baseUri: [self],
        formAction: [self],
        frameAncestors: [self],
      },
    },
  });
}
