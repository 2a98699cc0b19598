import { getRandomValues } from 'expo-crypto';

/** A version 4 UUID. `randomUUID` is missing on plain http, as on a rink's local network. */
export function newId(): string {
  const digits = [...getRandomValues(new Uint8Array(31))];
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (place) => {
    const digit = digits.pop() ?? 0;
    return (place === 'x' ? digit % 16 : 8 + (digit % 4)).toString(16);
  });
}
