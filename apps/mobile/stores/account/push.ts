import { pushService } from '../../platform/pushService';
import { changeAccount, useAccount } from './account';
import { showToast } from '../shell/feedback';

export async function setNotifications(isOn: boolean): Promise<void> {
  const pushToken = isOn ? await pushService.register() : null;
  if (isOn && !pushToken)
    throw new Error('Notifications are blocked on this device. Everything else still works.');
  await changeAccount({ pushToken });
}

/** Shows each message as a toast while notifications are on. Returns the function that stops. */
export const showPushMessages = (): (() => void) =>
  pushService.onMessage(({ text }) => {
    if (useAccount.getState().user?.pushToken) showToast(text);
  });
