import path from 'node:path';

export const RELEASES_DIRECTORY = path.join(import.meta.dirname, 'releases');

/** The member whose phone and account the fixtures hold. */
export const MEMBER_EMAIL = 'driver@example.com';

export function getFixturePaths(directory: string) {
  return {
    userDatabase: path.join(directory, 'user-db.sql'),
    serverDatabase: path.join(directory, 'server-db.sql'),
    serverJobs: path.join(directory, 'server-jobs.sql'),
    cardExport: path.join(directory, 'cards.zip'),
    dataset: path.join(directory, 'dataset'),
  };
}
