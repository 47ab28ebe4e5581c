import type { FlagReason } from '@nabura/domain/flags';
import type { ModerationTarget } from '@nabura/domain/moderation';

import { getStreetPosition } from '../../neighbourhood/streets';
import type { PersonKey } from '../people';
import { PROJECTS } from '../projects';
import type { SeedContext } from '../seedContext';
import { getSeedId } from '../seedIds';

type SeededFlag = [reporter: PersonKey, reason: FlagReason, note?: string];

const ADVERT_TITLE = 'Best window cleaner in the Molenbuurt';
const RUDE_COMMENT =
  'Stop whining and learn to ride a bike. People like you are the real problem here.';

async function postFlags(context: SeedContext, target: ModerationTarget, flags: SeededFlag[]) {
  for (const [reporter, reason, note] of flags) {
    const id = getSeedId(`${reporter} flags ${target.targetId}`);
    await context.sendRequest(reporter, 'POST', '/flags', { id, ...target, reason, note });
  }
}

async function seedFlaggedContribution(context: SeedContext) {
  const id = getSeedId(ADVERT_TITLE);

  context.setDaysAgo(12);
  await context.sendRequest('thijs', 'POST', '/contributions', {
    id,
    projectId: PROJECTS.molenbuurt.id,
    type: 'place',
    title: ADVERT_TITLE,
    description: 'Half price for the first visit, this month only. Ask for Thijs.',
    ...getStreetPosition('Korenstraat', 1.2),
  });

  context.setDaysAgo(2);
  await postFlags(context, { targetType: 'contribution', targetId: id }, [
    ['sanne', 'spam'],
    ['henk', 'spam', 'This is an advert for his own business.'],
  ]);
}

async function seedFlaggedComment(context: SeedContext) {
  const id = getSeedId(RUDE_COMMENT);
  const path = `/contributions/${getSeedId('The cycle path floods after rain')}/comments`;

  context.setDaysAgo(0.9);
  await context.sendRequest('pieter', 'POST', path, { id, body: RUDE_COMMENT });

  context.setDaysAgo(0.4);
  await postFlags(context, { targetType: 'comment', targetId: id }, [['jonas', 'harassment']]);
  await postFlags(context, { targetType: 'person', targetId: await context.getUserId('pieter') }, [
    ['amina', 'harassment', 'He keeps picking on individual neighbours.'],
  ]);
}

export async function runSeedStep(context: SeedContext): Promise<void> {
  await seedFlaggedContribution(context);
  await seedFlaggedComment(context);
}
