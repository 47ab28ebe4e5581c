import { Command } from 'commander';

import { registerGrantOrganiserCommand } from './grantOrganiser';
import { registerImportAddressesCommand } from './importAddresses';
import { runCommand } from './runCommand';

const program = new Command('npm run admin --').description('Operator commands for Nabura');

registerGrantOrganiserCommand(program);
registerImportAddressesCommand(program);

runCommand(() => program.parseAsync());
