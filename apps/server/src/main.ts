import { createProgram } from './cli/program';
import { UsageError } from './usage-error';

try {
  await createProgram().parseAsync();
} catch (error) {
  console.error(error instanceof UsageError ? `error: ${error.message}` : error);
  process.exitCode = 1;
}
