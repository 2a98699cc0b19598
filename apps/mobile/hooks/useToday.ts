import { useSyncExternalStore } from 'react';
import { onWake } from '../platform/wakeEvents';

/** The last midnight in the device's zone. It moves with the date, and with a change of zone. */
export const startOfToday = (): number => new Date().setHours(0, 0, 0, 0);

const listeners = new Set<() => void>();
let announced = startOfToday();

function announceChange(): void {
  if (announced === startOfToday()) return;
  announced = startOfToday();
  listeners.forEach((listener) => listener());
}

onWake(announceChange);

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  // No event tells of a new zone, so a screen that opens brings the ones beneath it up to date.
  announceChange();
  return () => listeners.delete(listener);
}

export const useToday = (): number => useSyncExternalStore(subscribe, startOfToday);
