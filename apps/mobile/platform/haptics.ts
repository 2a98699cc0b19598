import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** A tap that can be felt without looking. */
export function hapticTick(): void {
  impactAsync(ImpactFeedbackStyle.Medium).catch(() => undefined);
}
