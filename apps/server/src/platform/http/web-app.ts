import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import { LINKS } from '@weather/core';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { refuseUnknownRoute } from './unknown-route';

/** The bundler puts a hash of the content in these names. */
const NEVER_CHANGES = /[\\/](_expo|assets)[\\/].*[0-9a-f]{32}/;

/** Serves the web build, under its content security policy. A page that is no file opens the app. */
export async function serveWebApp(server: FastifyInstance, { root }: { root: string }) {
  // The API's policy would win over the one that Helmet sets.
  server.addHook('onRequest', async (_request, reply) => void reply.removeHeader('content-security-policy'));
  await server.register(helmet, {
    strictTransportSecurity: false,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // React Native for Web writes its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // Windy's terms forbid relaying its stills and its player.
        imgSrc: ["'self'", 'data:', 'blob:', 'https://*.windy.com'],
        frameSrc: ['https://*.windy.com'],
        // A recorded question is read back from a blob.
        connectSrc: ["'self'", 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  await server.register(fastifyStatic, {
    root,
    // Source maps are for the operator.
    allowedPath: (path) => !/\.map\b/i.test(path),
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply, path) =>
      reply.header('cache-control', NEVER_CHANGES.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache'),
  });

  const openApp = (_request: FastifyRequest, reply: FastifyReply) => reply.sendFile('index.html');
  for (const path of Object.values(LINKS)) server.get(path, openApp);
  server.setNotFoundHandler((request, reply) =>
    request.method === 'GET' && request.headers.accept?.includes('text/html')
      ? openApp(request, reply)
      : refuseUnknownRoute(request, reply),
  );
}
