import type { LocalNotification, Push, PushPermission } from '~/shared/services';

export interface FakePush extends Push {
  /** Those that were shown, and those that are scheduled. */
  notifications: LocalNotification[];
  /** Simulates a tap on a gap alert. Before the app listens, it is the tap that launches the app. */
  emitGapAlert(): void;
}

/** `undetermined` becomes `granted` when it is requested. */
export function createFakePush(initialPermission: PushPermission = 'granted'): FakePush {
  let permission = initialPermission;
  let listener: ((message: { url: string }) => void) | null = null;
  const pendingMessages: { url: string }[] = [];

  function deliverMessages(): void {
    if (listener) pendingMessages.splice(0).forEach(listener);
  }

  const push: FakePush = {
    notifications: [],
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = 'granted';
      return permission;
    },
    getToken: async () => null,
    onMessage(nextListener) {
      listener = nextListener;
      deliverMessages();
      return () => (listener = null);
    },
    async schedule(notification) {
      push.notifications.push(notification);
    },
    async cancelScheduled() {
      push.notifications = push.notifications.filter(({ deliverAt }) => !deliverAt);
    },
    emitGapAlert() {
      pendingMessages.push({ url: '/gap' });
      deliverMessages();
    },
  };
  return push;
}
