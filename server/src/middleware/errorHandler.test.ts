import { EventEmitter, once } from 'node:events';
import { get } from 'node:http';
import type { AddressInfo } from 'node:net';
import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import express from 'express';
import type { ErrorRequestHandler } from 'express';
import { pino } from 'pino';

import { handleErrors } from './errorHandler';

test('logs no error when the client cancels a download', async () => {
  const logLines: string[] = [];
  const handleError = handleErrors(pino({}, { write: line => logLines.push(line) }));
  const handlerEvents = new EventEmitter();
  const observeError: ErrorRequestHandler = (error, request, response, next) => {
    handleError(error, request, response, next);
    handlerEvents.emit('return');
  };
  const content = new PassThrough();
  content.write('first chunk');
  const server = express()
    .get('/', async (_request, response) => pipeline(content, response))
    .use(observeError)
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  const { port } = server.address() as AddressInfo;
  get({ host: '127.0.0.1', port }, response => response.destroy());
  await once(handlerEvents, 'return');
  server.close();

  expect(logLines).toEqual([]);
});
