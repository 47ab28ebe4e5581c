import { randomUUID } from 'node:crypto';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { ACCESS_TOKEN_LIFETIME_MS } from '@nabura/domain/auth';
import { waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import sharp from 'sharp';

import { MAX_RETRY_DELAY_MS } from '../../mobile/src/api/backoff';
import { commentKind } from '../../mobile/src/store/outbox/contributionKinds';
import { enqueueEntry } from '../../mobile/src/store/outbox/outboxKind';
import { readBody } from '../factories/clients';
import { createContribution } from '../factories/contributions';
import { queueContribution, startMemberSession, startSession } from '../support/outboxSteps';

const PHOTO_COLORS = ['red', 'lime', 'blue'];

/** Each step changes the device, or queues an item and records what the server should store. */
const STEPS = {
  async queueContribution(context, photoColors) {
    const { id } = await queueContribution(context, { photoColors });
    context.expectedColors[id] = photoColors;
  },

  async queueComment(context) {
    const payload = { id: randomUUID(), contributionId: context.target.id, body: 'Good idea!' };
    await enqueueEntry(context.account.outbox, commentKind, { id: payload.id, payload });
    context.expectedCommentIds.push(payload.id);
  },

  async restartApp(context) {
    context.session.close();
    context.session = await startSession(context.platform);
    context.account = context.session.getAccount();
  },

  toggleNetwork: ({ platform: { network } }) => network.setOnline(!network.isOnline()),
  passBackoff: ({ clock }) => clock.advanceTime(MAX_RETRY_DELAY_MS),
  expireToken: ({ clock }) => clock.advanceTime(ACCESS_TOKEN_LIFETIME_MS),
};

const stepArbitrary = fc.record({
  name: fc.constantFrom('queueContribution', ...Object.keys(STEPS)),
  photoColors: fc.shuffledSubarray(PHOTO_COLORS),
  /** Lets the next step interrupt requests at different stages. */
  eventLoopTurnCount: fc.nat(150),
});
const faultArbitrary = fc.constantFrom(
  undefined,
  undefined,
  'dropRequest',
  'dropResponse',
  500,
  503,
);

async function drainOutbox({ account: { outbox }, platform }) {
  platform.network.setOnline(true);

  await waitFor(
    async () => {
      await Promise.all(outbox.listItems().map(item => outbox.retryItem(item.id)));
      expect(outbox.listItems()).toEqual([]);
    },
    { interval: 5 },
  );
}

async function readPhotoColor(client, photoKey) {
  const pixels = await sharp(await readBody(client.get(`/media/${photoKey}`)))
    .raw()
    .toBuffer();
  return PHOTO_COLORS[pixels.findIndex(channel => channel > 127)];
}

async function readStoredColors({ server, member }) {
  const contributions = server.tables.contributions.filter(row => row.authorId === member.user.id);
  const entries = contributions.map(async ({ id, photoKeys }) => [
    id,
    await Promise.all(photoKeys.map(key => readPhotoColor(member.client, key))),
  ]);
  return Promise.all(entries);
}

test('every queued item is stored exactly once, with its photos in order, under any faults', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 8, maxLength: 16 }),
    fc.array(faultArbitrary, { minLength: 10, maxLength: 25 }),
    async (steps, faults) => {
      const context = {
        ...(await startMemberSession()),
        expectedColors: {},
        expectedCommentIds: [],
      };
      context.target = await createContribution(context.organiser, context.project);
      const remainingFaults = [...faults];
      context.platform.network.interceptRequests(() => remainingFaults.shift());

      for (const { name, photoColors, eventLoopTurnCount } of steps) {
        await STEPS[name](context, photoColors);
        for (let turn = 0; turn < eventLoopTurnCount; turn += 1) {
          await yieldToEventLoop();
        }
      }
      await drainOutbox(context);

      const storedCommentIds = context.server.tables.comments.map(comment => comment.id);
      expect((await readStoredColors(context)).sort()).toEqual(
        Object.entries(context.expectedColors).sort(),
      );
      expect(storedCommentIds.sort()).toEqual(context.expectedCommentIds.sort());
    },
  );

  await fc.assert(property, { numRuns: 15, endOnFailure: true });
});
