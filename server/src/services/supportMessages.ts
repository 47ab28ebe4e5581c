import type { SupportMessage, SupportMessageInput } from '@nabura/domain/support';

import { getTimestamp } from '../clock';
import type { Dependencies } from '../dependencies';
import { assertFound } from './assertions';
import { assertSameCreator } from './creation';
import type { Creation } from './creation';

export const SUPPORT_MAIL_JOB_NAME = 'mail-support-message';

export async function createSupportMessage(
  { clock, runTransaction }: Dependencies,
  userId: string,
  input: SupportMessageInput,
): Promise<Creation<SupportMessage>> {
  return runTransaction(async ({ jobs, supportMessages }) => {
    const isNew = await supportMessages.insert({
      ...input,
      userId,
      createdAt: getTimestamp(clock),
    });
    if (isNew) {
      await jobs.enqueue(SUPPORT_MAIL_JOB_NAME, input.id);
    }

    const message = await supportMessages.findById(input.id);
    assertFound(message, 'Support message');
    assertSameCreator(message.userId, userId);
    return { resource: message, isNew };
  });
}

/** Does nothing when the sender's account, and with it the message, has been erased. */
export async function mailSupportMessage(
  { config, mailer, repositories }: Dependencies,
  messageId: string,
): Promise<void> {
  const message = await repositories.supportMessages.findById(messageId);
  const sender = message && (await repositories.users.findById(message.userId));
  if (!sender) {
    return;
  }

  const signature = [
    `Name: ${sender.displayName}`,
    `User id: ${sender.id}`,
    `Language: ${sender.language}`,
    `Sent: ${message.createdAt}`,
  ];
  await mailer.sendMail({
    to: config.supportEmail,
    replyTo: sender.email,
    subject: `Nabura support message from ${sender.displayName || sender.email}`,
    text: `${message.body}\n\n-- \n${signature.join('\n')}\n`,
  });
}
