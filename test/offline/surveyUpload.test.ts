import { randomUUID } from 'node:crypto';

import { HOUR_MS, MINUTE_MS } from '@nabura/domain/time';
import { waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import sharp from 'sharp';

import { enqueueEntry } from '../../mobile/src/store/outbox/outboxKind';
import { responseKind } from '../../mobile/src/store/outbox/questionnaireKinds';
import { createEmptyDraft, createResponseEntry } from '../../mobile/src/store/responseDrafts';
import { readAllPages } from '../factories/clients';
import { buildImage } from '../factories/photos';
import { buildQuestion } from '../factories/questionnaires';
import { storeSignIn } from '../support/environment';
import { startSession } from '../support/outboxSteps';
import { setUpQuestionnaire } from '../support/questionnaireSteps';

const RESPONSE_COUNT = 80;
const TEST_TIMEOUT_MS = 3 * MINUTE_MS;

/** Every photo has a width of its own, by which it is recognised on the server. */
const BUILDINGS = Array.from({ length: RESPONSE_COUNT }, (_, index) => ({
  address: `Havenweg ${index + 1}`,
  position: { lat: 52.09, lng: 5.12 + index / 10_000 },
  photoWidths: [1, 2, 3].map(offset => 3 * index + offset),
}));

/** One request in five fails. */
const faultArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.constant(undefined) },
  { weight: 1, arbitrary: fc.constantFrom('dropRequest', 'dropResponse', 503) },
);

async function importPhoto({ platform, account }, width) {
  const uri = `file:///cache/${width}.jpg`;
  platform.photoFiles.temporaryFiles.set(uri, await buildImage({ width }).jpeg().toBuffer());
  return account.photoLibrary.importPhoto(uri);
}

async function enterResponses(context, buildings) {
  const { account, clock, questionnaire } = context;

  for (const { address, position, photoWidths } of buildings) {
    const draft = {
      ...createEmptyDraft(randomUUID(), questionnaire.id),
      ...position,
      answers: { [questionnaire.questions[0].id]: address },
      photoKeys: await Promise.all(photoWidths.map(width => importPhoto(context, width))),
    };
    await enqueueEntry(
      account.outbox,
      responseKind,
      createResponseEntry(questionnaire, draft, clock.getTimeMs()),
    );
    clock.advanceTime((8 * HOUR_MS) / RESPONSE_COUNT);
  }
}

async function restartSession(context) {
  context.session?.close();
  context.platform.photoFiles.temporaryFiles.clear();
  context.session = await startSession(context.platform);
  context.account = context.session.getAccount();
}

/** Skips the backoff and retries failed items until at most `remainingCount` items are queued. */
function sendUntil({ account: { outbox } }, remainingCount) {
  return waitFor(
    async () => {
      const failedItems = outbox.listItems().filter(item => item.status === 'failed');
      await Promise.all(failedItems.map(item => outbox.retryItem(item.id)));
      outbox.sendAllItems();
      expect(outbox.listItems().length).toBeLessThanOrEqual(remainingCount);
    },
    { timeout: TEST_TIMEOUT_MS },
  );
}

async function readStoredBuildings({ server, organiser, questionnaire, path }) {
  async function readPhotoWidth(key) {
    const file = await server.dependencies.mediaStorage.readPhoto(key, 'full');
    return (await sharp(file).metadata()).width;
  }

  const responses = await readAllPages(organiser.client, `${path}/responses`);
  const buildings = responses.reverse().map(async ({ answers, lat, lng, photoKeys }) => ({
    address: answers[questionnaire.questions[0].id],
    position: { lat, lng },
    photoWidths: await Promise.all(photoKeys.map(readPhotoWidth)),
  }));
  return Promise.all(buildings);
}

test(
  '80 offline responses with 3 photos each arrive exactly once over a failing connection',
  async () => {
    const context = await setUpQuestionnaire({
      isSurvey: true,
      questions: [buildQuestion('text')],
    });
    const { platform, surveyor, path } = context;
    const faults = fc.sample(faultArbitrary, 2000);
    await storeSignIn(platform, surveyor);
    platform.network.setOnline(false);

    await restartSession(context);
    await enterResponses(context, BUILDINGS.slice(0, RESPONSE_COUNT / 2));
    await restartSession(context);
    await enterResponses(context, BUILDINGS.slice(RESPONSE_COUNT / 2));

    platform.network.interceptRequests(() => faults.pop());
    platform.network.setOnline(true);
    await sendUntil(context, RESPONSE_COUNT / 2);
    await restartSession(context);
    await sendUntil(context, 0);

    expect(platform.network.listRequests('POST', `${path}/responses`).length).toBeGreaterThan(
      RESPONSE_COUNT,
    );
    expect(await readStoredBuildings(context)).toEqual(BUILDINGS);
    expect(platform.photoFiles.storedFiles.size).toBe(0);
  },
  TEST_TIMEOUT_MS,
);
