import { ConfigError } from './config';

/** Runs a program. A `ConfigError` is printed as one line, without a stack trace. */
export async function runEntryPoint(runProgram: () => Promise<void>): Promise<void> {
  try {
    await runProgram();
  } catch (error) {
    console.error(error instanceof ConfigError ? error.message : error);
    process.exit(1);
  }
}
