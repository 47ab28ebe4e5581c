import { randomUUID } from 'node:crypto';

import { waitUntil } from './waitUntil';

const SENDER_COUNT = 8;
const MESSAGE_COUNT_PER_SENDER = 15;
const MESSAGE_COUNT_BEFORE_FAULT = 40;

/** Sends `requestCount` requests in turn and returns how many succeeded. */
export async function countSuccesses(requestCount, sendRequest) {
  let successCount = 0;
  for (let index = 0; index < requestCount; index += 1) {
    const response = await sendRequest(index);
    successCount += Number(response.ok);
  }
  return successCount;
}

/** Repeats a request after a connection failure or a 503, as the phone's outbox does. */
export function sendWithRetries(sendRequest) {
  return waitUntil(async () => {
    const response = await sendRequest().catch(() => null);
    return response?.status !== 503 && response;
  });
}

/**
 * Sends support messages from concurrent senders and calls `injectFault` part-way. Returns the ids
 * that the server acknowledged, sorted. Each message writes a row and a job in one transaction.
 */
export async function sendMessagesDuringFault(getClient, injectFault) {
  const acknowledgedIds = [];
  let fault;

  async function runSender() {
    for (let index = 0; index < MESSAGE_COUNT_PER_SENDER; index += 1) {
      const message = { id: randomUUID(), body: 'A question' };
      const response = await sendWithRetries(() => getClient().post('/support-messages', message));
      expect(response.body).toMatchObject(message);

      acknowledgedIds.push(message.id);
      if (acknowledgedIds.length === MESSAGE_COUNT_BEFORE_FAULT) {
        fault = injectFault();
      }
    }
  }

  await Promise.all(Array.from({ length: SENDER_COUNT }, runSender));
  await fault;
  return acknowledgedIds.sort();
}

export async function expectMessagesStoredOnce(server, userId, expectedIds) {
  const rows = await server.queryRows(
    `SELECT support_messages.id
     FROM support_messages JOIN pgboss.job ON job.data ->> 'id' = support_messages.id::text
     WHERE user_id = $1 ORDER BY support_messages.id`,
    [userId],
  );
  expect(rows.map(row => row.id)).toEqual(expectedIds);
}
