import type { Sharing } from '~/shared/services';
import { showToast } from '~/shared/ui';

let lastSharedJson: string | null = null;

/** Shows what would be shared. Picking a file returns the last shared one. */
export const fakeSharing: Sharing = {
  shareText: async (text) => showToast(text),
  async shareJsonFile(fileName, json) {
    lastSharedJson = json;
    showToast(fileName);
  },
  pickTextFile: async () =>
    lastSharedJson ? { status: 'picked', text: lastSharedJson } : { status: 'cancelled' },
};
