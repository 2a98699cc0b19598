import { VersionedStorage } from '@hlm/api-client';
import { z } from 'zod';
import { deviceStorage } from '../../platform/deviceStorage';
import { newId } from '../../platform/ids';

/** What belongs to the device, and not to an account's teams. */
export const deviceValues = new VersionedStorage(deviceStorage, 'hlm/device/');

let id = '';

export const deviceId = (): string => id;

async function lastingId(name: string): Promise<string> {
  const stored = await deviceValues.read(name, z.string());
  const value = stored ?? newId();
  if (!stored) await deviceValues.write(name, value);
  return value;
}

export async function loadDeviceId(): Promise<void> {
  id = await lastingId('id');
}

/** Spares this device a lockout for strangers' guesses. Unlike its id, no colleague ever sees it. */
export const deviceKey = (): Promise<string> => lastingId('key');
