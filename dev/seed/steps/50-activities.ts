import type { EventUpdate } from '@nabura/domain/events';

import { CHALLENGES, EVENTS } from '../activities';
import type { SeededChallenge, SeededEvent } from '../activities';
import { NEIGHBOUR_KEYS } from '../people';
import type { PersonKey } from '../people';
import { PROJECTS } from '../projects';
import type { SeededProject } from '../projects';
import type { SeedContext } from '../seedContext';
import { getSeedId } from '../seedIds';

const MAYBE_INTERVAL = 6;
const UNREAD_DAY_COUNT = 1.5;

function listNeighbours(project: SeededProject, count: number): PersonKey[] {
  return project.members.filter(person => NEIGHBOUR_KEYS.includes(person)).slice(0, count);
}

async function seedEvent(context: SeedContext, event: SeededEvent) {
  const { title, description, placeName, position, residentAnswer } = event;
  const [dayOffset, startTime, endTime] = event.schedule;
  const project = PROJECTS[event.project];
  const id = getSeedId(title);

  context.setDaysAgo(event.ageDays);
  await context.sendRequest(project.organiser, 'POST', '/events', {
    ...{ id, projectId: project.id, title, description, placeName, ...position },
    startsAt: context.getTimestamp(dayOffset, startTime),
    endsAt: context.getTimestamp(dayOffset, endTime),
  });

  for (const [index, person] of listNeighbours(project, event.attendeeCount).entries()) {
    const answer = (index + 1) % MAYBE_INTERVAL === 0 ? 'maybe' : 'going';
    await context.sendRequest(person, 'PUT', `/events/${id}/rsvp`, { answer });
  }
  if (residentAnswer) {
    await context.sendRequest('resident', 'PUT', `/events/${id}/rsvp`, { answer: residentAnswer });
  }
}

async function seedChallenge(context: SeedContext, challenge: SeededChallenge) {
  const { title, metric, target, dayOffsets } = challenge;
  const project = PROJECTS[challenge.project];
  const id = getSeedId(title);

  context.setDaysAgo(challenge.ageDays);
  await context.sendRequest(project.organiser, 'POST', '/challenges', {
    ...{ id, projectId: project.id, title, metric, target },
    startsAt: context.getTimestamp(dayOffsets[0], '06:00'),
    endsAt: context.getTimestamp(dayOffsets[1], '21:00'),
  });

  const neighbours = listNeighbours(project, challenge.participantCount);
  const participants = challenge.hasResidentJoined ? neighbours.concat('resident') : neighbours;
  for (const person of participants) {
    await context.sendRequest(person, 'PUT', `/challenges/${id}/participation`);
  }
}

function updateEvent(context: SeedContext, event: SeededEvent, update: EventUpdate) {
  return context.sendRequest('organiser', 'PATCH', `/events/${getSeedId(event.title)}`, update);
}

export async function runSeedStep(context: SeedContext): Promise<void> {
  for (const event of Object.values(EVENTS)) {
    await seedEvent(context, event);
  }
  for (const challenge of Object.values(CHALLENGES)) {
    await seedChallenge(context, challenge);
  }

  context.setDaysAgo(3);
  await updateEvent(context, EVENTS.planting, { placeName: 'Molenpark, by the pond' });
  context.setDaysAgo(2);
  await updateEvent(context, EVENTS.millTour, { isCancelled: true });

  context.setDaysAgo(0);
  const readUntil = context.getTimestamp(-UNREAD_DAY_COUNT);
  for (const person of ['resident', 'organiser', 'surveyor'] as const) {
    await context.sendRequest(person, 'PUT', '/me/notifications/read-marker', { readUntil });
  }
}
