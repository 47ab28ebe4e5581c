import { on, once } from 'node:events';

import { WebSocket } from 'ws';

import { issueAccessToken } from '../../../server/src/auth/accessTokens';

/** Opens a WebSocket to a real server. `readMessage` returns the messages in order of arrival. */
export async function openSocket(server) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/ws`);
  const messages = on(socket, 'message');
  const closeCode = new Promise(resolve => socket.on('close', resolve));
  await once(socket, 'open');

  return {
    sendText: text => socket.send(text),
    sendMessage: message => socket.send(JSON.stringify(message)),
    readMessage: async () => JSON.parse((await messages.next()).value[0]),
    waitForClose: () => closeCode,
    close: () => socket.close(),
  };
}

/** Opens a socket for `account` and waits until its subscription is active. */
export async function subscribeToProjects(server, account, projectIds) {
  const socket = await openSocket(server);
  const token = issueAccessToken(server.dependencies, account.user.id);

  socket.sendMessage({ type: 'authenticate', token });
  await socket.readMessage();
  socket.sendMessage({ type: 'subscribe', projectIds });
  const subscription = await socket.readMessage();

  return { ...socket, projectIds: subscription.projectIds };
}
