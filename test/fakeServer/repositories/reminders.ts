import { isChallengeCompleted } from '@nabura/domain/challenges';
import { canReadProject } from '@nabura/domain/permissions';
import { MAX_REMINDER_COUNT } from '@nabura/domain/reminders';

import { matchFields } from '../rows';
import { toChallengeSummary } from './challenges';
import { findProjectAccess } from './projects';

function toReminder(subjectType, { id, title, placeName = null }, dueAt) {
  return { subjectType, subjectId: id, subjectTitle: title, placeName, dueAt };
}

export function createReminderRepository(tables) {
  return {
    async list(userId, now) {
      const findAccess = row => findProjectAccess(tables, row.projectId, userId);
      const isActiveMember = row => findAccess(row).role && findAccess(row).status === 'active';

      const events = tables.events
        .filter(row => tables.rsvps.some(matchFields({ eventId: row.id, userId, answer: 'going' })))
        .filter(row => !row.isCancelled && canReadProject(findAccess(row)));
      const challenges = tables.challenges
        .map(row => toChallengeSummary(tables, row, userId))
        .filter(row => isActiveMember(row) && row.isParticipating && !isChallengeCompleted(row));
      const questionnaires = tables.questionnaires
        .filter(row => isActiveMember(row) && !row.isSurvey && row.opensAt <= now)
        .filter(row => !tables.responses.some(matchFields({ questionnaireId: row.id, userId })));

      return [
        ...events.map(row => toReminder('event', row, row.startsAt)),
        ...challenges.map(row => toReminder('challenge', row, row.endsAt)),
        ...questionnaires.map(row => toReminder('questionnaire', row, row.closesAt)),
      ]
        .filter(reminder => reminder.dueAt > now)
        .sort((left, right) => left.dueAt.localeCompare(right.dueAt))
        .slice(0, MAX_REMINDER_COUNT);
    },
  };
}
