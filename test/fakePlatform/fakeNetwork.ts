import { once } from 'node:events';
import { createServer, request as createRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { createEmitter } from '../../mobile/src/platform/subscriptions';

/**
 * A loopback proxy between the app and the fake server, through which requests really fail.
 * An interceptor receives `{ method, path, query, headers, body }` and returns, or resolves with,
 * 'dropRequest', 'dropResponse' (after the server has handled it), an HTTP status, or undefined.
 */
export async function startFakeNetwork(server) {
  const changes = createEmitter();
  const requests = [];
  let isOnline = true;
  let selectFault = () => undefined;

  async function forwardRequest({ method, url, headers }, body) {
    const [response] = await once(
      createRequest(server.url + url, { method, headers }).end(body),
      'response',
    );
    return { response, body: await buffer(response) };
  }

  async function handleRequest(incoming, outgoing) {
    const { method, headers } = incoming;
    const { pathname: path, searchParams } = new URL(incoming.url, server.url);
    const body = await buffer(incoming);
    const request = {
      method,
      path,
      query: Object.fromEntries(searchParams),
      headers,
      body: String(body),
    };

    if (!isOnline) {
      return outgoing.destroy();
    }

    requests.push(request);
    const fault = await selectFault(request);
    if (fault === 'dropRequest') {
      return outgoing.destroy();
    }
    if (typeof fault === 'number') {
      return outgoing.writeHead(fault).end();
    }

    const result = await forwardRequest(incoming, body);
    if (fault === 'dropResponse' || !isOnline) {
      return outgoing.destroy();
    }
    return outgoing.writeHead(result.response.statusCode, result.response.headers).end(result.body);
  }

  const proxy = createServer((incoming, outgoing) =>
    handleRequest(incoming, outgoing).catch(() => outgoing.destroy()),
  ).listen(0, '127.0.0.1');
  // A long render can block the event loop past the idle timeout, which resets a reused socket.
  proxy.keepAliveTimeout = 0;
  await once(proxy, 'listening');

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    isOnline: () => isOnline,
    subscribe: changes.subscribe,

    /** Every request that left the device. */
    requests,
    listRequests: (method, path) =>
      requests.filter(request => request.method === method && request.path === path),

    setOnline(value) {
      isOnline = value;
      server.sockets.setReachable(value);
      changes.emit(value);
    },

    /** Without an argument, removes the interceptor. */
    interceptRequests(interceptor = () => undefined) {
      selectFault = interceptor;
    },

    async stop() {
      proxy.close();
      proxy.closeAllConnections();
      await once(proxy, 'close');
    },
  };
}
