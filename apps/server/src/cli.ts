import { Command } from 'commander';
import { resetFeedsCommand } from './infrastructure/feeds/reset-feeds-command';
import { setRoleCommand } from './modules/accounts';
import { importCommand, loadCommand } from './modules/imports';
import { runCommand } from './run-command';

const COMMANDS = [
  // Each has an npm script of the same name.
  loadCommand,
  importCommand,
  setRoleCommand,
  resetFeedsCommand,
];

const program = new Command('npm run');
for (const command of COMMANDS) program.addCommand(command);
await runCommand(() => program.parseAsync());
