import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { settingsStore } from '../settings';

export function playHaptic(): void {
  if (settingsStore.getValue().haptics) void impactAsync(ImpactFeedbackStyle.Light);
}
