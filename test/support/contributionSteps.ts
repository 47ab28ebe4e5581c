import { screen } from '@testing-library/react-native';

import { createContribution } from '../factories/contributions';
import { createMember, createProjectWithMember } from '../factories/projects';
import { launchApp } from './app';
import { startEnvironment } from './environment';
import { enterText, getMapSource, openTab, pressButton, pressControl } from './interactions';

/** Launches the app on the Feed of a project's member. */
export async function launchAsMember(settings = {}) {
  const environment = await startEnvironment();
  const fixture = await createProjectWithMember(environment.server);
  await launchApp(environment.platform, { account: fixture.member, ...settings });
  await screen.findByText('Nothing here yet');
  return { ...environment, ...fixture };
}

/** Launches the app on the detail of a contribution by `author`, for the user named `viewer`. */
export async function launchOnContribution(viewer = 'member', overrides = {}) {
  const environment = await startEnvironment();
  const fixture = await createProjectWithMember(environment.server);
  const author = await createMember(environment.server, fixture.project, { displayName: 'Sanne' });
  const contribution = await createContribution(author, fixture.project, overrides);

  const account = { ...fixture, author }[viewer];
  await launchApp(environment.platform, {
    account,
    url: `nabura://contribution/${contribution.id}`,
  });
  await screen.findByText('No comments yet.');
  return { ...environment, ...fixture, author, contribution };
}

export async function openContributionForm() {
  await openTab('Map');
  await pressButton('Add to the map');
  await screen.findByLabelText('Title');
}

export async function postContribution(typeLabel, title) {
  await openContributionForm();
  await pressControl('radio', typeLabel);
  await enterText('Title', title);
  await pressButton('Save');
  await screen.findByRole('heading', { name: title });
}

export function listPinProperties(sourceId) {
  return getMapSource(sourceId).data.features.map(feature => feature.properties);
}
