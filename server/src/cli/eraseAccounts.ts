import type { Command } from 'commander';

import { eraseAccounts } from '../services/accountDeletion';
import { runWithDependencies } from './runWithDependencies';

export function registerEraseAccountsCommand(program: Command): void {
  program
    .command('erase-accounts')
    .description('erase every account that is marked for deletion')
    .action(async () => {
      const accountCount = await runWithDependencies(eraseAccounts);
      console.log(`Accounts erased: ${accountCount}`);
    });
}
