import type {
  Challenge,
  ChallengeInput,
  ChallengeSummary,
  ChallengeUpdate,
} from '@nabura/domain/challenges';
import type { Page, PageQuery } from '@nabura/domain/pagination';
import { hasEnded } from '@nabura/domain/periods';
import { canReadProject } from '@nabura/domain/permissions';

import { getTimestamp } from '../clock';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { createPage, decodeCursor, timeCursorSchema } from '../pagination';
import type { TimeCursor } from '../pagination';
import { applyActivityUpdate, publishActivity } from './activities';
import {
  assertCanEditProject,
  assertCanParticipateInProject,
  assertCanReactInProject,
  assertCanReadProject,
  assertFound,
} from './assertions';
import { assertSameCreator } from './creation';
import type { Creation } from './creation';

function getEndCursor(challenge: ChallengeSummary): TimeCursor {
  return { time: challenge.endsAt, id: challenge.id };
}

export async function getChallenge(
  { repositories }: Pick<Dependencies, 'repositories'>,
  userId: string,
  id: string,
): Promise<Challenge> {
  const challenge = await repositories.challenges.findById(id, userId);
  assertFound(challenge && canReadProject(challenge.projectAccess), 'Challenge');
  return challenge;
}

export async function listProjectChallenges(
  { repositories }: Dependencies,
  userId: string,
  projectId: string,
  query: PageQuery,
): Promise<Page<ChallengeSummary>> {
  const cursor = decodeCursor(timeCursorSchema, query.cursor);
  assertCanReadProject(await repositories.projects.findAccess(projectId, userId));

  const rows = await repositories.challenges.listByProject(userId, projectId, cursor);
  return createPage(rows, getEndCursor);
}

export async function listOwnChallenges(
  { repositories }: Dependencies,
  userId: string,
  query: PageQuery,
): Promise<Page<ChallengeSummary>> {
  const cursor = decodeCursor(timeCursorSchema, query.cursor);
  return createPage(await repositories.challenges.listByParticipant(userId, cursor), getEndCursor);
}

export async function createChallenge(
  dependencies: Dependencies,
  userId: string,
  input: ChallengeInput,
): Promise<Creation<Challenge>> {
  const storedChallenge = await dependencies.repositories.challenges.findById(input.id, userId);
  const isNew =
    !storedChallenge &&
    (await publishActivity(
      dependencies,
      userId,
      { ...input, type: 'challenge' },
      ({ challenges }, now) => challenges.insert(input, userId, now),
    ));

  const challenge = await getChallenge(dependencies, userId, input.id);
  assertSameCreator(challenge.createdBy, userId);
  return { resource: challenge, isNew };
}

export async function updateChallenge(
  { clock, realtime, runTransaction }: Dependencies,
  userId: string,
  id: string,
  update: ChallengeUpdate,
): Promise<Challenge> {
  const savedChallenge = await runTransaction(async repositories => {
    await repositories.challenges.lock(id);
    const challenge = await getChallenge({ repositories }, userId, id);
    assertCanEditProject(challenge.projectAccess);

    const updatedChallenge = applyActivityUpdate(challenge, update);
    if (!updatedChallenge) {
      return challenge;
    }

    await repositories.challenges.update(updatedChallenge);
    await repositories.notifications.replaceForProject({
      kind: 'challenge_changed',
      subjectId: id,
      projectId: challenge.projectId,
      actorId: userId,
      createdAt: getTimestamp(clock),
    });
    return getChallenge({ repositories }, userId, id);
  });

  realtime.publish({ type: 'activity.changed', projectId: savedChallenge.projectId });
  return savedChallenge;
}

export async function deleteChallenge(
  dependencies: Dependencies,
  userId: string,
  id: string,
): Promise<void> {
  const challenge = await getChallenge(dependencies, userId, id);
  assertCanEditProject(challenge.projectAccess);

  await dependencies.repositories.challenges.delete(id);
  dependencies.realtime.publish({ type: 'activity.changed', projectId: challenge.projectId });
}

/** A participant can repeat the request even after the challenge has ended. */
export function joinChallenge(
  { clock, runTransaction }: Dependencies,
  userId: string,
  id: string,
): Promise<Challenge> {
  return runTransaction(async repositories => {
    await repositories.challenges.lock(id);
    const challenge = await getChallenge({ repositories }, userId, id);
    if (challenge.isParticipating) {
      return challenge;
    }

    assertCanParticipateInProject(challenge.projectAccess);
    if (hasEnded(challenge, clock.getTimeMs())) {
      throw new ApiError('challenge_ended', `The challenge ended at ${challenge.endsAt}`);
    }

    await repositories.challenges.insertParticipation(id, userId, getTimestamp(clock));
    return getChallenge({ repositories }, userId, id);
  });
}

/** A former participant can repeat the request even after the project has closed. */
export async function leaveChallenge(
  dependencies: Dependencies,
  userId: string,
  id: string,
): Promise<void> {
  const challenge = await getChallenge(dependencies, userId, id);
  if (challenge.isParticipating) {
    assertCanReactInProject(challenge.projectAccess);
  }

  await dependencies.repositories.challenges.deleteParticipation(id, userId);
}
