import type { ModerationTarget } from '@nabura/domain/moderation';
import type { Person } from '@nabura/domain/users';

import type { Dependencies } from '../dependencies';
import type { Repositories } from '../repositories/createRepositories';

export const FLAG_MAIL_JOB_NAME = 'mail-flag';

function describePerson(person: Person | null | undefined): string {
  return person ? `${person.displayName} (${person.id})` : 'former member';
}

async function describeTarget(
  repositories: Repositories,
  target: ModerationTarget,
): Promise<string[]> {
  if (target.targetType === 'person') {
    return [`Person: ${describePerson(await repositories.users.findPerson(target.targetId))}`];
  }

  const subject = await repositories.flags.findSubject(target);
  if (!subject) {
    return ['The content has been deleted.'];
  }
  return [
    `Project: ${subject.projectId}`,
    `Contribution: ${subject.contributionTitle} (${subject.contributionId})`,
    `Author: ${describePerson(subject.author)}`,
    `Text: ${subject.text}`,
  ];
}

/** Sends nothing when the flag has been erased with its reporter or its target. */
export async function mailFlag(
  { config, mailer, repositories }: Dependencies,
  flagId: string,
): Promise<void> {
  const flag = await repositories.flags.findById(flagId);
  const reporter = flag && (await repositories.users.findById(flag.reporterId));
  if (!flag || !reporter) {
    return;
  }

  const lines = [
    `${describePerson(reporter)} flagged ${flag.targetType} ${flag.targetId} at ${flag.createdAt}.`,
    '',
    `Reason: ${flag.reason}`,
    `Note: ${flag.note || 'none'}`,
    '',
    ...(await describeTarget(repositories, flag)),
  ];
  await mailer.sendMail({
    to: config.supportEmail,
    replyTo: reporter.email,
    subject: `Nabura: ${flag.targetType} flagged (${flag.reason})`,
    text: lines.join('\n'),
  });
}
