import { existsSync } from 'node:fs';
import { OperatorError } from '../core/errors';
import { createDiskMedia } from '../core/media';
import { exportTeam } from '../team/export';
import { listTeams } from '../team/members/queries';
import { type Command, fromCallersFolder, withDatabase } from './command';

export const exportTeamCommand: Command = {
  usage: 'export-team TEAM_ID FILE.zip',
  run: ([teamId, file]) =>
    withDatabase(async ({ db, settings }) => {
      const teams = await listTeams(db);
      if (!file || !teams.some(team => team.id === teamId)) {
        const choices = teams.map(({ id, name }) => `  ${id}  ${JSON.stringify(name)}`);
        throw new OperatorError(
          `Give a team's id and a file to write. The teams are:\n${choices.join('\n')}`,
        );
      }
      const path = fromCallersFolder(file);
      if (existsSync(path)) throw new OperatorError(`${file} exists already.`);
      const missing = await exportTeam(db, createDiskMedia(settings.MEDIA_DIR), teamId, path);
      if (missing.length > 0) {
        throw new OperatorError(
          `Wrote ${file}, but MEDIA_DIR lacks these files: ${missing.join(', ')}`,
        );
      }
      console.log(`Wrote ${file}.`);
    }),
};
