import { readdir, readFile, stat } from 'node:fs/promises';

export interface Bundle {
  byteCount: number;
  sourceMap: { sources: string[]; mappings: string };
}

/** Reads the output of `npm run export` for `platform`. */
export async function readBundle(platform: 'android' | 'ios'): Promise<Bundle> {
  const directory = `apps/mobile/dist/_expo/static/js/${platform}`;
  const fileName = (await readdir(directory)).find((name) => name.endsWith('.hbc'));
  return {
    byteCount: (await stat(`${directory}/${fileName}`)).size,
    sourceMap: JSON.parse(await readFile(`${directory}/${fileName}.map`, 'utf8')),
  };
}
