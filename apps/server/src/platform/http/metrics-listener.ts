import Fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Histogram, type Registry } from 'prom-client';
import { explainListenFailure } from '../startup';

const BUCKET_SECONDS = [0.001, 0.005, 0.025, 0.1, 0.25, 1, 2.5, 10];

function timeRequests(server: FastifyInstance, registry: Registry) {
  const durations = new Histogram({
    name: 'weather_request_duration_seconds',
    help: 'Requests, and how long they took',
    labelNames: ['route', 'status'],
    buckets: BUCKET_SECONDS,
    registers: [registry],
  });
  server.addHook('onResponse', ({ method, routeOptions: { url } }, reply, done) => {
    const route = url ? `${method} ${url}` : 'unknown';
    durations.observe({ route, status: reply.statusCode }, reply.elapsedTime / 1000);
    done();
  });
}

/** Serves `/metrics` on a port of its own, which opens and closes with the server. */
export function serveMetrics(server: FastifyInstance, registry: Registry, address: { host: string; port: number }) {
  collectDefaultMetrics({ register: registry });
  timeRequests(server, registry);

  const listener = Fastify({ forceCloseConnections: true });
  listener.get('/metrics', async (_request, reply) => reply.type(registry.contentType).send(await registry.metrics()));
  server.addHook('onReady', async () => {
    await listener.listen(address).catch((error) => {
      throw explainListenFailure(error, address.port, 'METRICS_PORT');
    });
  });
  server.addHook('onClose', () => listener.close());
}
