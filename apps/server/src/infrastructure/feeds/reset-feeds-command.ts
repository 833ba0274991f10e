import { Command } from 'commander';
import { parseDatabaseUrl } from '../../settings';
import { withMigratedDatabase } from '../database';
import { feedResets } from './tables';

export const resetFeedsCommand = new Command('feeds:reset')
  .description('start a new feed epoch, after the database was restored from a disk snapshot')
  .action(() =>
    withMigratedDatabase(parseDatabaseUrl(process.env), async (database) => {
      await database.insert(feedResets).values({});
      console.log('Every client reloads its feeds at its next sync.');
    }),
  );
