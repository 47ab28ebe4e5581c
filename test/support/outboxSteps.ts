import { MAX_RETRY_DELAY_MS } from '../../mobile/src/api/backoff';
import {
  contributionKind,
  createContributionEntry,
} from '../../mobile/src/store/outbox/contributionKinds';
import { enqueueEntry } from '../../mobile/src/store/outbox/outboxKind';
import { openSession } from '../../mobile/src/store/session';
import { buildContributionInput } from '../factories/contributions';
import { createProjectWithMember } from '../factories/projects';
import { runAfterTest, startEnvironment, storeSignIn } from './environment';

/** Starts the app's session, with its outbox and API client, without rendering a screen. */
export async function startSession(platform) {
  const session = await openSession(platform);
  runAfterTest(session.close);
  return session;
}

export async function startMemberSession() {
  const environment = await startEnvironment();
  const fixture = await createProjectWithMember(environment.server);
  await storeSignIn(environment.platform, fixture.member);

  const session = await startSession(environment.platform);
  return { ...environment, ...fixture, session, account: session.getAccount() };
}

/** Queues a contribution with one photo for each of `photoColors`, and resolves with its input. */
export async function queueContribution(
  { account, platform, project },
  { photoColors = [], operation = 'create', ...overrides } = {},
) {
  const uris = await Promise.all(photoColors.map(platform.photoFiles.createTemporaryFile));
  const photoKeys = await Promise.all(uris.map(account.photoLibrary.importPhoto));
  const input = buildContributionInput(project, { photoKeys, ...overrides });

  const entry = createContributionEntry({ input, projectTitle: project.title, operation });
  await enqueueEntry(account.outbox, contributionKind, entry);
  return input;
}

/** Resolves with the result of the next attempt that ends after `startAttempt` is called. */
export async function observeAttempt(outbox, startAttempt) {
  const attempt = new Promise(resolve => outbox.subscribeToAttempts(resolve));
  await startAttempt();
  return attempt;
}

export function observeRetry({ account, clock }) {
  return observeAttempt(account.outbox, () => clock.advanceTime(MAX_RETRY_DELAY_MS));
}
