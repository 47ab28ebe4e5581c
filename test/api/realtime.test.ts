import { randomUUID } from 'node:crypto';

import { CLOSE_CODES } from '../../server/src/realtime/connection';
import { createProject, createProjectWithMember } from '../factories/projects';
import { setUpApiServer } from './support/servers';
import { openSocket, subscribeToProjects } from './support/sockets';

const MESSAGE_TOO_BIG_CLOSE_CODE = 1009;

const server = setUpApiServer();

function publishLikeCount(projectId, likeCount = 1) {
  const event = { type: 'like.count', projectId, contributionId: randomUUID(), likeCount };
  server.dependencies.realtime.publish(event);
  return event;
}

test('delivers only the events of subscribed projects', async () => {
  const { project, organiser } = await createProject(server);
  const socket = await subscribeToProjects(server, organiser, [project.id]);

  publishLikeCount(randomUUID());
  const event = publishLikeCount(project.id);

  expect(await socket.readMessage()).toEqual(event);
});

test('delivers a burst larger than one notification in order', async () => {
  const { project, organiser } = await createProject(server);
  const socket = await subscribeToProjects(server, organiser, [project.id]);

  const events = Array.from({ length: 500 }, (_, index) => publishLikeCount(project.id, index));

  expect(await Promise.all(events.map(() => socket.readMessage()))).toEqual(events);
});

test('a new subscription replaces the previous one', async () => {
  const { project: previousProject, organiser } = await createProject(server);
  const { project } = await createProject(server);
  const socket = await subscribeToProjects(server, organiser, [previousProject.id]);
  socket.sendMessage({ type: 'subscribe', projectIds: [project.id] });
  await socket.readMessage();

  publishLikeCount(previousProject.id);
  const event = publishLikeCount(project.id);

  expect(await socket.readMessage()).toEqual(event);
});

test('only an organiser can subscribe to a draft', async () => {
  const { project, organiser, member } = await createProjectWithMember(server, { status: 'draft' });

  const organiserSocket = await subscribeToProjects(server, organiser, [project.id]);
  const memberSocket = await subscribeToProjects(server, member, [project.id]);

  expect([organiserSocket.projectIds, memberSocket.projectIds]).toEqual([[project.id], []]);
});

test('a subscription ends when the project becomes a draft', async () => {
  const { project: draft, organiser, member } = await createProjectWithMember(server);
  const { project } = await createProject(server);
  const socket = await subscribeToProjects(server, member, [draft.id, project.id]);
  await organiser.client.patch(`/projects/${draft.id}`, { status: 'draft' });

  // The event follows the change of access, and the pong follows the recheck that it starts.
  publishLikeCount(project.id);
  await socket.readMessage();
  socket.sendMessage({ type: 'ping' });
  await socket.readMessage();
  publishLikeCount(draft.id);
  const event = publishLikeCount(project.id);

  expect(await socket.readMessage()).toEqual(event);
});

test('a deletion request closes the sockets of that user', async () => {
  const { project, member } = await createProjectWithMember(server);
  const socket = await subscribeToProjects(server, member, [project.id]);

  await member.client.post('/me/deletion-request');

  expect(await socket.waitForClose()).toBe(CLOSE_CODES.policyViolation);
});

test.each([
  ['an invalid token', { type: 'authenticate', token: 'invalid' }],
  ['a subscription before authentication', { type: 'subscribe', projectIds: [] }],
])('closes the socket after %s', async (_description, message) => {
  const socket = await openSocket(server);

  socket.sendMessage(message);

  expect(await socket.waitForClose()).toBe(CLOSE_CODES.policyViolation);
});

test('closes the socket after an oversized message', async () => {
  const socket = await openSocket(server);

  socket.sendText('x'.repeat(100_000));

  expect(await socket.waitForClose()).toBe(MESSAGE_TOO_BIG_CLOSE_CODE);
});
