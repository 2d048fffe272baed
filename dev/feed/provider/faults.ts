import type { FastifyReply } from 'fastify';
import type { FeedState } from '../state';

/** Answers as a failing provider does. Returns undefined when `fault` is `none`. */
export function sendFault(fault: FeedState['fault'], reply: FastifyReply): FastifyReply | undefined {
  switch (fault) {
    case 'none':
      return undefined;
    case 'server-error':
      return reply.code(500).send({ error: 'Internal Server Error' });
    case 'rate-limit':
      return reply.code(429).header('x-rate-limit-remaining', 0).send({ error: 'Too Many Requests' });
    case 'unauthorized':
      return reply.code(401).send({ error: 'Invalid credentials' });
    case 'timeout':
      return reply.hijack();
    case 'html':
      return reply.type('text/html').send('<!doctype html><title>Maintenance</title><h1>Back soon</h1>');
    case 'truncated':
      return reply.type('application/json').send(Buffer.from('[{"id":1,"name":"Week 1: WLF v'));
    case 'empty':
      return reply.send([]);
  }
}
