import type { Command } from './commands/command';
import { exportTeamCommand } from './commands/exportTeam';
import { importCommand } from './commands/import';
import { supportCommand } from './commands/support';
import { testMailCommand } from './commands/testMail';
import { exitWith, OperatorError } from './core/errors';

const COMMANDS = new Map<string, Command>([
  ['import', importCommand],
  ['export-team', exportTeamCommand],
  ['support', supportCommand],
  ['test-mail', testMailCommand],
]);

async function main([name, ...args]: string[]) {
  const command = COMMANDS.get(name);
  if (!command) {
    const usages = [...COMMANDS.values()].map(({ usage }) => `  npm run operator -- ${usage}`);
    throw new OperatorError(`Usage:\n${usages.join('\n')}`);
  }
  await command.run(args);
}

main(process.argv.slice(2)).catch(exitWith);
