import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

/** Collects raw messages. While `isFailing` is set, it refuses every recipient. */
export async function startSmtpServer() {
  const state = { messages: [], isFailing: false, onMessage() {} };

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, callback) {
      const refusal = Object.assign(new Error(`${address} is deferred`), { responseCode: 451 });
      callback(state.isFailing ? refusal : undefined);
    },
    async onData(stream, _session, callback) {
      try {
        state.messages.push(await text(stream));
        state.onMessage();
        callback();
      } catch (error) {
        callback(error);
      }
    },
  });
  // A server process that a test kills can leave a mail half sent.
  smtpServer.on('error', () => {});
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(state, {
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  });
}
