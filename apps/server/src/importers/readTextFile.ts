import { readFile, stat } from 'node:fs/promises';
import { InputError } from '../InputError';

export async function readTextFile(path: string, maxMegabytes: number): Promise<string> {
  try {
    const { size } = await stat(path);
    if (size > maxMegabytes * 1e6)
      throw new Error(`it has ${size} bytes; the limit is ${maxMegabytes} MB`);
    return new TextDecoder('utf-8', { fatal: true }).decode(await readFile(path));
  } catch (error) {
    throw new InputError(`Cannot read ${path} as UTF-8 text: ${(error as Error).message}`);
  }
}
