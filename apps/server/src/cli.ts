import { Command } from 'commander';
import { resetFeedsCommand } from './infrastructure/feeds/reset-feeds-command';
import { SERVER_MODULES } from './module-list';
import {
  createApplyDeletionsCommand,
  listDeletionsCommand,
  setRoleCommand,
} from './modules/accounts';
import { createRotateKeyCommand } from './modules/cards';
import { createImportCommand, importEventFile, loadCommand } from './modules/imports';
import { importRoadEventFile, rotateUrlKey, SOURCE_COMMANDS } from './modules/sources';
import { runCommand } from './run-command';

const COMMANDS = [
  // Each has an npm script of the same name.
  loadCommand,
  createImportCommand({ 'road-events': importRoadEventFile, events: importEventFile }),
  ...SOURCE_COMMANDS,
  setRoleCommand,
  listDeletionsCommand,
  createApplyDeletionsCommand(SERVER_MODULES),
  createRotateKeyCommand([rotateUrlKey]),
  resetFeedsCommand,
];

const program = new Command('npm run');
for (const command of COMMANDS) program.addCommand(command);
await runCommand(() => program.parseAsync());
