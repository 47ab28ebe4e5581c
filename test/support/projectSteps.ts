import { createProject } from '../factories/projects';
import { launchApp } from './app';
import { startEnvironment } from './environment';
import { pressButton } from './interactions';

/** Launches the app for an organiser and presses the row `name` of Manage project. */
export async function openProjectTool(name) {
  const environment = await startEnvironment();
  const { project, organiser } = await createProject(environment.server);
  const url = `nabura://project/${project.id}/manage`;
  await launchApp(environment.platform, { account: organiser, url });
  await pressButton(name);
  return { ...environment, url };
}
