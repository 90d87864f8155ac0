import { InputError } from './InputError';

/** Runs a program. An `InputError` is printed as one line, without a stack trace. */
export async function runEntryPoint(runProgram: () => Promise<void>): Promise<void> {
  try {
    await runProgram();
  } catch (error) {
    console.error(error instanceof InputError ? error.message : error);
    process.exit(1);
  }
}
