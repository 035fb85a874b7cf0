import type { FastifyReply, FastifyRequest } from 'fastify';
import { collectDefaultMetrics, Counter, Histogram, Registry } from 'prom-client';

/** This process's figures. No label names a company, a user or a shop. */
export class Metrics {
  readonly registry = new Registry();

  private readonly requestSeconds = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.25, 1, 2.5, 15],
    registers: [this.registry],
  });

  readonly commands = new Counter({
    name: 'sync_commands_total',
    help: 'Commands received from phones, resends included',
    registers: [this.registry],
  });

  readonly jobFailures = new Counter({
    name: 'daily_job_failures_total',
    help: 'Failed runs of the daily jobs',
    labelNames: ['job'],
    registers: [this.registry],
  });

  /** Nothing is measured when nobody may read it. */
  constructor(private readonly enabled: boolean) {
    if (enabled) collectDefaultMetrics({ register: this.registry });
  }

  noteResponse({ method, routeOptions }: FastifyRequest, reply: FastifyReply): void {
    if (!this.enabled) return;
    this.requestSeconds.observe(
      { method, route: routeOptions.url ?? 'unknown', status: reply.statusCode },
      reply.elapsedTime / 1000,
    );
  }
}
