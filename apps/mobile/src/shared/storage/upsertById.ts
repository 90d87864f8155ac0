/** Replaces the entry that has the id of `entry`, or appends `entry`. */
export function upsertById<Entry extends { id: string }>(entries: Entry[], entry: Entry): Entry[] {
  return entries.some(({ id }) => id === entry.id)
    ? entries.map((existingEntry) => (existingEntry.id === entry.id ? entry : existingEntry))
    : [...entries, entry];
}
