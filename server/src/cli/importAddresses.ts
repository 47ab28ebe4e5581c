import type { Command } from 'commander';

export function registerImportAddressesCommand(_program: Command): void {}
