import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

// Android can write a larger value, but can never read it back.
const MAX_VALUE_BYTES = 1_900_000;

export interface StorageFormat<Value> {
  key: string;
  version: number;
  schema: z.ZodType<Value>;
}

export type ReadResult<Value> =
  | { status: 'ready'; value: Value | undefined }
  | { status: 'unreadable' | 'newer_version'; value?: undefined };

const envelopeSchema = z.object({ version: z.int(), value: z.unknown() });

export async function readStoredValue<Value>({
  key,
  version,
  schema,
}: StorageFormat<Value>): Promise<ReadResult<Value>> {
  try {
    const json = await AsyncStorage.getItem(key);
    if (json === null) return { status: 'ready', value: undefined };
    const envelope = envelopeSchema.parse(JSON.parse(json));
    if (envelope.version > version) return { status: 'newer_version' };
    return { status: 'ready', value: schema.parse(envelope.value) };
  } catch {
    return { status: 'unreadable' };
  }
}

export async function writeStoredValue<Value>(
  { key, version }: StorageFormat<Value>,
  value: Value
): Promise<void> {
  const json = JSON.stringify({ version, value });
  const byteCount = new TextEncoder().encode(json).length;
  if (byteCount > MAX_VALUE_BYTES) {
    throw new Error(`Value of key=${key} has ${byteCount} bytes; the limit is ${MAX_VALUE_BYTES}`);
  }
  await AsyncStorage.setItem(key, json);
}

/** Copies the text under `key` to a new key that the app never overwrites. */
export async function archiveStoredValue(key: string): Promise<void> {
  const text = await AsyncStorage.getItem(key);
  if (text !== null) await AsyncStorage.setItem(`${key}.archived.${Date.now()}`, text);
}
