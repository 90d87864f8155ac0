export type PushPermission = 'granted' | 'undetermined' | 'denied';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  url: string;
  /** Without it, the notification is shown at once. */
  deliverAt?: Date;
}

export interface Push {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  getToken(): Promise<string | null>;
  /** Reports each tapped notification, including the one that launched the app. Returns the unsubscribe function. */
  onMessage(listener: (message: { url: string }) => void): () => void;
  schedule(notification: LocalNotification): Promise<void>;
  cancelScheduled(): Promise<void>;
}

export interface BackgroundTask {
  setEnabled(isEnabled: boolean): Promise<void>;
}
