import { emailSchema } from '@nabura/domain/auth';
import { idSchema } from '@nabura/domain/primitives';
import type { Command } from 'commander';
import { z } from 'zod';

import { parseInput } from '../input';
import { appointOrganiser } from '../services/organiserAppointment';
import { runWithDependencies } from './runWithDependencies';

const argumentsSchema = z.object({ email: emailSchema, project: idSchema.optional() });

export function registerGrantOrganiserCommand(program: Command): void {
  program
    .command('grant-organiser')
    .description('let an e-mail address create projects')
    .argument('<email>', 'the address that the person signs in with')
    .option('--project <id>', 'make the person an organiser of this project instead')
    .action(async (emailArgument: string, options: { project?: string }) => {
      const { email, project } = parseInput(argumentsSchema, { email: emailArgument, ...options });

      if (project) {
        await runWithDependencies(dependencies => appointOrganiser(dependencies, email, project));
        console.log(`${email} is now an organiser of project ${project}.`);
      } else {
        await runWithDependencies(({ repositories }) =>
          repositories.users.insertOrganiserGrant(email),
        );
        console.log(`${email} can now create projects.`);
      }
    });
}
