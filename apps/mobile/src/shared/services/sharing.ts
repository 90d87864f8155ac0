export type PickedFile =
  { status: 'picked'; text: string } | { status: 'cancelled' } | { status: 'too_large' };

/** The system's share sheet and file picker. */
export interface Sharing {
  shareText(text: string): Promise<unknown>;
  shareJsonFile(fileName: string, json: string): Promise<unknown>;
  pickTextFile(maxBytes: number): Promise<PickedFile>;
}
