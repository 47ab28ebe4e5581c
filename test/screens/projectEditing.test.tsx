import { screen, waitFor } from '@testing-library/react-native';

import { buildZone } from '../factories/projects';
import { createOrganiser } from '../factories/users';
import { changeDevice, launchApp, restartApp } from '../support/app';
import { startEnvironment } from '../support/environment';
import { enterText, fireMapEvent, pressButton, pressControl } from '../support/interactions';
import { openUnsentItemForm, submitWithLostResponse } from '../support/creationSteps';
import { openProjectTool } from '../support/projectSteps';

const ZONE = buildZone();
const CORNERS = ZONE.coordinates[0].slice(0, -1).map(([lng, lat]) => ({ lat, lng }));

async function drawCorners(corners) {
  await pressButton(/^Draw it on the map/);
  for (const corner of corners) {
    await fireMapEvent('press', corner);
  }
}

describe('a new project', () => {
  async function fillForm() {
    const environment = await startEnvironment();
    const account = await createOrganiser(environment.server);
    await launchApp(environment.platform, { account, url: 'nabura://projects' });
    await pressButton('Create project');
    await enterText('Project name', 'Quiet streets');
    await drawCorners(CORNERS);
    await pressButton('Done');
    await screen.findByText('Edit zone');
    return environment;
  }

  test('is stored as a draft with the drawn zone', async () => {
    const { server } = await fillForm();

    await pressButton('Create project');

    await screen.findByText('Not published yet');
    expect(server.tables.projects).toMatchObject([{ title: 'Quiet streets', zone: ZONE }]);
  });

  test('waits in the list while offline and is sent on reconnection', async () => {
    const { platform } = await fillForm();
    await changeDevice(() => platform.network.setOnline(false));
    await pressButton('Create project');
    await screen.findByText('Waiting to send');

    await changeDevice(() => platform.network.setOnline(true));

    expect(await screen.findByText('Draft')).toBeOnTheScreen();
  });

  test('can be edited while it is unsent', async () => {
    const { server, platform } = await fillForm();
    await changeDevice(() => platform.network.setOnline(false));
    await pressButton('Create project');
    await screen.findByText('Waiting to send');

    await openUnsentItemForm();
    await enterText('Project name', 'Calm streets');
    await changeDevice(() => platform.network.setOnline(true));
    await pressButton('Create project');

    await waitFor(() =>
      expect(server.tables.projects).toMatchObject([{ title: 'Calm streets', zone: ZONE }]),
    );
  });

  test('keeps an edit that follows a lost response', async () => {
    const { server, platform } = await fillForm();
    await submitWithLostResponse(platform, 'Create project');

    await openUnsentItemForm();
    await enterText('Project name', 'Calm streets');
    await pressButton('Create project');

    await waitFor(() => expect(server.tables.projects).toMatchObject([{ title: 'Calm streets' }]));
  });

  test('stays published when its unsent edit arrives later', async () => {
    const { server, platform } = await fillForm();
    await submitWithLostResponse(platform, 'Create project');
    await openUnsentItemForm();
    await enterText('Project name', 'Calm streets');
    server.tables.projects[0].status = 'active';

    await pressButton('Create project');

    await waitFor(() => expect(server.tables.projects[0].title).toBe('Calm streets'));
    expect(server.tables.projects[0].status).toBe('active');
  });

  test('keeps its input when the app is killed', async () => {
    const { platform } = await fillForm();

    await restartApp(platform, { url: 'nabura://projects/new' });

    expect(await screen.findByLabelText('Project name')).toHaveDisplayValue('Quiet streets');
    expect(screen.getByText('3.0 km²')).toBeOnTheScreen();
  });

  test('leaves an empty form for the next project', async () => {
    const { platform } = await fillForm();
    await pressButton('Create project');
    await screen.findByText('Not published yet');

    await restartApp(platform, { url: 'nabura://projects/new' });
    await pressButton('Create project');

    expect(await screen.findByText('Please fill this in')).toBeOnTheScreen();
    expect(screen.getByText('Draw or import the project area')).toBeOnTheScreen();
  });
});

test('"Edit project" saves the title', async () => {
  const { server } = await openProjectTool('Edit project');

  await enterText('Project name', 'Blue Canal Street');
  await pressButton('Save');

  await screen.findByText('Changes saved');
  expect(server.tables.projects[0].title).toBe('Blue Canal Street');
});

test('"Edit project" keeps its input when the app is killed', async () => {
  const { platform, url } = await openProjectTool('Edit project');
  await enterText('Project name', 'Blue Canal Street');

  await restartApp(platform, { url });
  await pressButton('Edit project');

  expect(await screen.findByLabelText('Project name')).toHaveDisplayValue('Blue Canal Street');
});

test('closing a project removes the tools that change it', async () => {
  await openProjectTool(/^Status/);

  await pressControl('radio', /^Closed/);
  await pressButton('Close project');

  await screen.findByText('Closed');
  expect(screen.queryByRole('button', { name: /^(Edit|Create) / })).toBeNull();
});
