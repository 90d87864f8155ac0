import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { z } from 'zod';

/** Returns the route's `id`, or a new one that stays fixed, so that saving twice stores one entry. */
export function useEntryId(): string {
  const [newId] = useState(randomUUID);
  return z.uuid().catch(newId).parse(useLocalSearchParams().id);
}
