import { QUESTION_KINDS } from '@nabura/domain/questions';
import { screen, waitFor } from '@testing-library/react-native';

import { createProject } from '../factories/projects';
import { buildQuestion, createResponse } from '../factories/questionnaires';
import { launchApp, restartApp } from '../support/app';
import { startEnvironment } from '../support/environment';
import {
  enterText,
  getMapSource,
  pressButton,
  pressControl,
  toggleSwitch,
} from '../support/interactions';
import { launchOnQuestionnaire, setUpQuestionnaire } from '../support/questionnaireSteps';

async function launchBuilder() {
  const { server, platform } = await startEnvironment();
  const { project, organiser } = await createProject(server, { isProfessional: true });
  const url = `nabura://project/${project.id}/new-questionnaire`;
  await launchApp(platform, { account: organiser, url });
  await enterText('Title', 'Street lighting');
  return { server, platform, url };
}

async function addQuestion(kindLabel, prompt, options = []) {
  await pressButton('Add a question');
  await pressButton(kindLabel);
  await enterText('Your question', prompt);
  for (const [index, option] of options.entries()) {
    await enterText(`Option ${index + 1}`, option);
  }
}

async function saveQuestionnaire(server) {
  await pressButton('Save');
  await screen.findByText('Questionnaire saved');
  return server.tables.questionnaires.at(-1);
}

async function setUpAnsweredQuestionnaire() {
  const questions = ['single', 'scale', 'text', 'location'].map(kind => buildQuestion(kind));
  const context = await setUpQuestionnaire({ questions });
  await createResponse(context.member, context.questionnaire, [
    'Bomen',
    2,
    'Meer groen',
    { lat: 52.091, lng: 5.121 },
  ]);
  await createResponse(context.organiser, context.questionnaire, ['Bomen', 5]);
  return context;
}

describe('builder', () => {
  test('creates a survey with all six kinds and a closing time', async () => {
    const { server } = await launchBuilder();

    await addQuestion('Single choice', 'Does it work?', ['Yes', 'No']);
    await toggleSwitch('Required');
    await addQuestion('Multiple choice', 'What is damaged?', ['Pole', 'Glass']);
    for (const kindLabel of ['Scale from 1 to 5', 'Short text', 'Photo', 'Location']) {
      await addQuestion(kindLabel, 'A prompt');
    }
    await toggleSwitch('Set a closing time');
    await toggleSwitch('Survey mode');

    const { questions, ...settings } = await saveQuestionnaire(server);
    expect(settings).toMatchObject({
      title: 'Street lighting',
      isSurvey: true,
      closesAt: expect.any(String),
    });
    expect(questions.map(question => question.kind)).toEqual(QUESTION_KINDS);
    expect(questions[0]).toMatchObject({
      prompt: 'Does it work?',
      options: ['Yes', 'No'],
      required: true,
    });
  });

  test('duplicates and reorders questions', async () => {
    const { server } = await launchBuilder();
    await addQuestion('Single choice', 'Original', ['Yes', 'No']);

    await pressButton('Duplicate question');
    await enterText('Your question', 'Copy');
    await pressButton('Move up');

    expect((await saveQuestionnaire(server)).questions).toMatchObject([
      { prompt: 'Copy', options: ['Yes', 'No'] },
      { prompt: 'Original', options: ['Yes', 'No'] },
    ]);
  });

  test('asks for a question when the only one was removed', async () => {
    await launchBuilder();
    await addQuestion('Photo', 'Show the lamp');
    await pressButton('Remove question');
    await pressButton('Remove');

    await pressButton('Save');

    expect(await screen.findByText('Add at least one question')).toBeOnTheScreen();
  });

  test('expands a collapsed question that has an error', async () => {
    await launchBuilder();
    await addQuestion('Single choice', 'Does it work?', ['Yes', 'Yes']);
    await addQuestion('Photo', 'Show the lamp');

    await pressButton('Save');

    expect(await screen.findByText('This option is there already')).toBeOnTheScreen();
  });

  test('restores a half-written questionnaire after a restart', async () => {
    const { platform, url } = await launchBuilder();
    await addQuestion('Photo', 'Show the lamp');

    await restartApp(platform, { url });

    expect(await screen.findByText('1. Show the lamp')).toBeOnTheScreen();
  });

  test('the preview can be answered and sends nothing', async () => {
    const { platform } = await launchBuilder();
    await addQuestion('Single choice', 'Does it work?', ['Yes', 'No']);

    await pressButton('Preview');
    await pressControl('radio', 'Yes');
    await pressButton('Review');
    await pressButton('Submit');

    expect(await screen.findByDisplayValue('Street lighting')).toBeOnTheScreen();
    expect(platform.network.requests.filter(request => request.method === 'POST')).toEqual([]);
  });

  test('changes the title but no question after a response', async () => {
    const { server, platform, organiser, url } = await setUpAnsweredQuestionnaire();
    await launchApp(platform, { account: organiser, url });
    await pressButton('More options');
    await pressButton('Edit');

    await enterText('Title', 'The new square');

    expect(screen.queryByRole('button', { name: 'Add a question' })).toBeNull();
    expect(await saveQuestionnaire(server)).toMatchObject({ title: 'The new square' });
  });

  test('a copy is a second questionnaire with the same questions', async () => {
    const { server, questionnaire } = await launchOnQuestionnaire('organiser');

    await pressButton('More options');
    await pressButton('Make a copy');
    await saveQuestionnaire(server);

    const { questions } = questionnaire;
    expect(server.tables.questionnaires).toMatchObject([{ questions }, { questions }]);
  });

  test('deletes an unanswered questionnaire after a confirmation', async () => {
    const { server } = await launchOnQuestionnaire('organiser');

    await pressButton('More options');
    await pressButton('Delete');
    await screen.findByText('Delete this questionnaire?');
    await pressButton('Delete');

    await waitFor(() => expect(server.tables.questionnaires).toEqual([]));
  });
});

describe('results', () => {
  async function launchResults() {
    const context = await setUpAnsweredQuestionnaire();
    await launchApp(context.platform, {
      account: context.organiser,
      url: `${context.url}/results`,
    });
    return context;
  }

  test('show bars, the mean, texts and locations', async () => {
    await launchResults();

    expect(await screen.findByRole('progressbar', { name: 'Bomen' })).toHaveAccessibilityValue({
      now: 100,
    });
    expect(screen.getByText('2 answers · average 3.5')).toBeOnTheScreen();
    expect(screen.getByText('Meer groen')).toBeOnTheScreen();
    expect(getMapSource('responses-brand').data.features).toMatchObject([
      { geometry: { coordinates: [5.121, 52.091] } },
    ]);
  });

  test('one switch publishes the totals', async () => {
    const { server } = await launchResults();

    await toggleSwitch('Share totals with members');

    await waitFor(() =>
      expect(server.tables.questionnaires).toMatchObject([{ areResultsPublished: true }]),
    );
  });

  test('a member sees published totals without texts or export', async () => {
    const { platform, organiser, member, path, url } = await setUpAnsweredQuestionnaire();
    await organiser.client.patch(path, { areResultsPublished: true });
    await launchApp(platform, { account: member, url });

    await pressButton(/Results/);

    expect(await screen.findByRole('progressbar', { name: 'Bomen' })).toBeOnTheScreen();
    expect(screen.queryByText('Meer groen')).toBeNull();
    expect(screen.queryByRole('button', { name: 'Export' })).toBeNull();
  });

  test('an export goes to the share sheet', async () => {
    const { platform, path } = await launchResults();

    await pressButton('Export');
    await pressButton(/With photos/);

    await waitFor(() =>
      expect(platform.sharing.shareDownload).toHaveBeenCalledWith(
        { fileName: 'how-do-you-use-the-square-responses.zip', mimeType: 'application/zip' },
        `${platform.config.apiUrl}${path}/export?format=zip`,
        expect.any(String),
      ),
    );
  });
});
