import { QUESTION_KINDS } from '@nabura/domain/questions';
import { HOUR_MS } from '@nabura/domain/time';
import { screen, waitFor } from '@testing-library/react-native';

import { getTimestamp } from '../../server/src/clock';
import { buildQuestion, createResponse } from '../factories/questionnaires';
import { createResident } from '../factories/users';
import { changeDevice, launchApp, restartApp } from '../support/app';
import { installBackButton } from '../support/backButton';
import {
  enterText,
  fireMapEvent,
  openTab,
  pressButton,
  pressControl,
} from '../support/interactions';
import {
  launchOnQuestionnaire,
  setUpQuestionnaire,
  waitForResponses,
} from '../support/questionnaireSteps';

const CROSSING = { lat: 52.091, lng: 5.121 };

test('a resident answers all six kinds and is thanked', async () => {
  const questions = QUESTION_KINDS.map(kind => buildQuestion(kind, { required: true }));
  const { server } = await launchOnQuestionnaire('member', { questions });

  await pressButton('Start');
  await pressControl('radio', 'Bomen');
  await pressButton('Next');
  await pressControl('checkbox', 'Speeltuin');
  await pressControl('checkbox', 'Bankjes');
  await pressButton('Next');
  await pressControl('radio', '4');
  await pressButton('Next');
  await enterText('Your answer', 'Meer groen ');
  await pressButton('Next');
  await pressButton('Choose');
  await screen.findByLabelText('Remove photo 1');
  await pressButton('Next');
  await fireMapEvent('press', CROSSING);
  await pressButton('Review');
  await pressButton('Submit');

  await screen.findByText(/^Your answers have arrived/);
  const [{ answers, lat }] = server.tables.responses;
  const photoKeys = server.tables.photos.map(photo => photo.key);
  expect(questions.map(({ id }) => answers[id])).toEqual([
    'Bomen',
    ['Bankjes', 'Speeltuin'],
    4,
    'Meer groen',
    photoKeys,
    CROSSING,
  ]);
  expect(lat).toBeNull();
});

test('a resident is told about the pseudonym before the first question', async () => {
  await launchOnQuestionnaire('member');

  expect(screen.getByText(/^Organisers see your answers under a code/)).toBeOnTheScreen();
});

test('a draft continues on the same page after a restart without a network', async () => {
  const questions = [buildQuestion('single'), buildQuestion('text')];
  const { platform, url } = await launchOnQuestionnaire('member', { questions });
  await pressButton('Start');
  await pressControl('radio', 'Bankjes');
  await pressButton('Next');
  await enterText('Your answer', 'Half a sente');

  await changeDevice(() => platform.network.setOnline(false));
  await restartApp(platform, { url });
  await pressButton('Continue your draft');

  expect(await screen.findByDisplayValue('Half a sente')).toBeOnTheScreen();
  await pressButton('Back');
  expect(screen.getByRole('radio', { name: 'Bankjes' })).toBeChecked();
});

test('a missing required answer blocks submission and leads to its question', async () => {
  const questions = [
    buildQuestion('text'),
    buildQuestion('scale', { required: true }),
    buildQuestion('multi'),
  ];
  const { platform, path } = await launchOnQuestionnaire('member', { questions });

  for (const label of ['Start', 'Next', 'Next', 'Review', 'Submit']) {
    await pressButton(label);
  }

  expect(screen.getByText('Question 2 of 3')).toBeOnTheScreen();
  expect(screen.getByText('This question needs an answer')).toBeOnTheScreen();
  expect(platform.network.listRequests('POST', `${path}/responses`)).toEqual([]);
});

test('discarding a draft deletes its photos', async () => {
  const { platform } = await launchOnQuestionnaire('member', {
    questions: [buildQuestion('photo')],
  });
  await pressButton('Start');
  await pressButton('Choose');

  await pressButton('Discard draft');
  await pressButton('Discard');

  await screen.findByRole('button', { name: 'Start' });
  expect(platform.photoFiles.storedFiles.size).toBe(0);
});

test('the Me tab discards the draft and photos of a deleted questionnaire', async () => {
  const { platform, organiser, path } = await launchOnQuestionnaire('member', {
    questions: [buildQuestion('photo')],
  });
  await pressButton('Start');
  await pressButton('Choose');
  await screen.findByLabelText('Draft saved');
  await organiser.client.delete(path);
  await restartApp(platform, { url: 'nabura://me' });
  await screen.findByText('Its questionnaire is no longer available.');

  await pressButton('Discard draft');
  await pressButton('Discard');

  await waitFor(() => expect(platform.photoFiles.storedFiles.size).toBe(0));
});

test('the Me tab leads back to a draft', async () => {
  await launchOnQuestionnaire('member');
  await pressButton('Start');
  await pressControl('radio', 'Bomen');
  await pressButton('Close');
  await pressButton('Back');

  await openTab('Me');
  await pressButton(/How do you use the square/);

  expect(await screen.findByText('Continue your draft')).toBeOnTheScreen();
});

test("Android's back button opens the previous question", async () => {
  const pressBackButton = installBackButton();
  await launchOnQuestionnaire('member');
  await pressButton('Start');
  await pressButton('Review');

  await pressBackButton();

  expect(screen.getByText('Question 1 of 1')).toBeOnTheScreen();
});

test('a non-member joins on the spot and then gets the first question', async () => {
  const { server, platform, url } = await setUpQuestionnaire();
  await launchApp(platform, { account: await createResident(server), url });

  await pressButton('Start');
  await pressButton('Join');

  expect(await screen.findByText('Question 1 of 1')).toBeOnTheScreen();
});

test.each([
  ['Not open yet', { opensAt: '2099-01-01T00:00Z' }],
  ['Closed', { opensAt: '2020-01-01T00:00Z', closesAt: '2020-02-01T00:00Z' }],
])('"%s" shows the questions without a way to answer', async (expectedTitle, schedule) => {
  await launchOnQuestionnaire('member', schedule);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByText('A single question')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
});

test('an answered questionnaire shows the answers instead of Start', async () => {
  const { platform, member, questionnaire, url } = await setUpQuestionnaire();
  await createResponse(member, questionnaire, ['Bankjes']);

  await launchApp(platform, { account: member, url });

  expect(await screen.findByText('Bankjes')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
});

test('a questionnaire that closes during answering keeps the draft', async () => {
  const { clock, platform, organiser, member, path, url } = await setUpQuestionnaire();
  await organiser.client.patch(path, { closesAt: getTimestamp(clock, HOUR_MS) });
  await launchApp(platform, { account: member, url });
  await pressButton('Start');
  await pressControl('radio', 'Bomen');
  await pressButton('Review');

  await changeDevice(() => clock.advanceTime(HOUR_MS));
  await pressButton('Submit');

  expect(await screen.findByText('This questionnaire is closed.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Draft saved')).toBeOnTheScreen();
});

test('a response that no longer fits returns to a draft with the answers that still do', async () => {
  const questions = [buildQuestion('single', { required: true }), buildQuestion('photo')];
  const { server, platform, organiser, path } = await launchOnQuestionnaire('member', {
    questions,
  });
  await pressButton('Start');
  await changeDevice(() => platform.network.setOnline(false));
  await pressControl('radio', 'Bankjes');
  await pressButton('Next');
  await pressButton('Choose');
  await screen.findByLabelText('Remove photo 1');
  await pressButton('Review');
  await pressButton('Submit');
  await screen.findByText('Thank you!');
  await organiser.client.patch(path, {
    questions: [{ ...questions[0], options: ['Bomen', 'Fontein'] }, questions[1]],
  });

  await changeDevice(() => platform.network.setOnline(true));
  await screen.findByText('Not sent yet: please check');
  await pressControl('radio', 'Fontein');
  for (const label of ['Next', 'Review', 'Submit']) {
    await pressButton(label);
  }

  const [{ answers }] = await waitForResponses(server, 1);
  expect(questions.map(({ id }) => answers[id])).toEqual(['Fontein', [expect.any(String)]]);
});
