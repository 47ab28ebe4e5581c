import { Command } from 'commander';

import { registerEraseAccountsCommand } from './eraseAccounts';
import { registerGrantOrganiserCommand } from './grantOrganiser';
import { registerImportAddressesCommand } from './importAddresses';
import { runCommand } from './runCommand';

const program = new Command('npm run admin --').description('Operator commands for Nabura');

registerGrantOrganiserCommand(program);
registerImportAddressesCommand(program);
registerEraseAccountsCommand(program);

runCommand(() => program.parseAsync());
