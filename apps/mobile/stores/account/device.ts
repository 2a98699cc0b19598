import { VersionedStorage } from '@hlm/api-client';
import { z } from 'zod';
import { deviceStorage } from '../../platform/deviceStorage';
import { newId } from '../../platform/ids';

/** What belongs to the device, and not to an account's teams. */
export const deviceValues = new VersionedStorage(deviceStorage, 'hlm/device/');

let id = '';

export const deviceId = (): string => id;

export async function loadDeviceId(): Promise<void> {
  const stored = await deviceValues.read('id', z.string());
  id = stored ?? newId();
  if (!stored) await deviceValues.write('id', id);
}
