import { encodeJson, type EncodedJson } from './encodedJson';

export type GetCachedJson = (
  key: string,
  loadValue: () => Promise<unknown>
) => Promise<EncodedJson>;

/**
 * Requests for one key within `ttlMs` share one call of `loadValue`, including a failed call.
 * Entries are replaced and never evicted, so the set of keys must be bounded.
 */
export function createResponseCache(ttlMs: number, cacheControl: string): GetCachedJson {
  const entries = new Map<string, { expiresAtMs: number; json: Promise<EncodedJson> }>();

  return (key, loadValue) => {
    const entry = entries.get(key);
    if (entry && performance.now() < entry.expiresAtMs) return entry.json;
    const json = loadValue().then((value) => encodeJson(value, cacheControl));
    entries.set(key, { expiresAtMs: performance.now() + ttlMs, json });
    return json;
  };
}
