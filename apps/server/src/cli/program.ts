import { Command } from 'commander';
import { addBackupCommands } from '../backup/commands';
import { addTransferCommands } from '../transfer/commands';
import { addCompanyCommands } from './company';
import { addDemoCommand } from './demo';
import { addServeCommand } from './serve';
import { addAccessCommands } from './access';

export function createProgram(): Command {
  const program = new Command('field-order-booking')
    .description('Offline-first order booking: the server, the back office and the phone app.')
    .addHelpText(
      'after',
      '\nSettings: DATA_DIR, DATABASE_URL, HOST, PORT, PUBLIC_URL. See docs/operations.md.',
    );
  addDemoCommand(program);
  addServeCommand(program);
  addCompanyCommands(program);
  addAccessCommands(program);
  addTransferCommands(program);
  addBackupCommands(program);
  return program;
}
