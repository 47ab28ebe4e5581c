import { getStreetPosition } from '../../neighbourhood/streets';
import { drawScene } from '../../pictures/scenes';
import { createSeededRandom } from '../../random';
import { BUILDING_SURVEY_CONTRIBUTIONS } from '../contributions/buildingSurvey';
import { MOLENBUURT_IDEAS } from '../contributions/molenbuurtIdeas';
import { MOLENBUURT_PLACES } from '../contributions/molenbuurtPlaces';
import { MOLENBUURT_REPORTS } from '../contributions/molenbuurtReports';
import { PLAY_STREET_CONTRIBUTIONS } from '../contributions/playStreets';
import { SCHOOL_ROUTE_CONTRIBUTIONS } from '../contributions/schoolRoutes';
import type { SeededContribution } from '../contributions/seededContribution';
import { STATION_SQUARE_CONTRIBUTIONS } from '../contributions/stationSquare';
import { NEIGHBOUR_KEYS } from '../people';
import type { PersonKey } from '../people';
import { PROJECTS } from '../projects';
import type { SeededProject } from '../projects';
import type { SeedContext } from '../seedContext';
import { getSeedId } from '../seedIds';

const CONTRIBUTIONS_BY_PROJECT: [SeededProject, SeededContribution[]][] = [
  [PROJECTS.molenbuurt, [...MOLENBUURT_IDEAS, ...MOLENBUURT_PLACES, ...MOLENBUURT_REPORTS]],
  [PROJECTS.schoolRoutes, SCHOOL_ROUTE_CONTRIBUTIONS],
  [PROJECTS.buildingSurvey, BUILDING_SURVEY_CONTRIBUTIONS],
  [PROJECTS.stationSquare, STATION_SQUARE_CONTRIBUTIONS],
  [PROJECTS.playStreets, PLAY_STREET_CONTRIBUTIONS],
];

/** Likes, comments and replies arrive within this many days of the contribution. */
const REACTION_PERIOD_DAYS = 5;

const random = createSeededRandom(3);

async function uploadPhotos(context: SeedContext, contribution: SeededContribution) {
  const uploads = contribution.scenes.map(scene =>
    context.uploadPicture(contribution.author, drawScene(scene, random.getInteger(0, 9999))),
  );
  return { ...contribution, photoKeys: await Promise.all(uploads) };
}

async function postContribution(
  context: SeedContext,
  projectId: string,
  contribution: SeededContribution & { photoKeys: string[] },
) {
  const { type, theme, title, description, author, location, photoKeys, ageDays } = contribution;

  context.setDaysAgo(ageDays);
  await context.sendRequest(author, 'POST', '/contributions', {
    id: getSeedId(title),
    projectId,
    type,
    theme,
    title,
    description,
    photoKeys,
    ...getStreetPosition(...location),
  });
}

async function addReactions(
  context: SeedContext,
  organiser: PersonKey,
  contribution: SeededContribution,
) {
  const { title, ageDays, likeCount, comments = [], reviews = [], moderationReason } = contribution;
  const path = `/contributions/${getSeedId(title)}`;

  function setReactionTime(index: number, count: number) {
    const periodDays = Math.min(ageDays, REACTION_PERIOD_DAYS);
    context.setDaysAgo(ageDays - (periodDays * (index + 1)) / (count + 1));
  }

  setReactionTime(0, 1);
  const supporters = random.pickItems<PersonKey>(['resident', ...NEIGHBOUR_KEYS], likeCount);
  await Promise.all(supporters.map(person => context.sendRequest(person, 'PUT', `${path}/like`)));

  for (const [index, [author, body]] of comments.entries()) {
    setReactionTime(index, comments.length);
    await context.sendRequest(author, 'POST', `${path}/comments`, { id: getSeedId(body), body });
  }
  for (const [index, [reviewStatus, reply]] of reviews.entries()) {
    setReactionTime(index, reviews.length);
    await context.sendRequest(organiser, 'PUT', `${path}/review`, { reviewStatus, reply });
  }
  if (moderationReason) {
    const moderation = { status: 'hidden', reason: moderationReason };
    await context.sendRequest(organiser, 'PUT', `${path}/moderation`, moderation);
  }
}

export async function runSeedStep(context: SeedContext): Promise<void> {
  for (const [project, contributions] of CONTRIBUTIONS_BY_PROJECT) {
    const uploads = contributions.map(contribution => uploadPhotos(context, contribution));

    for (const contribution of await Promise.all(uploads)) {
      await postContribution(context, project.id, contribution);
      await addReactions(context, project.organiser, contribution);
    }
  }
}
