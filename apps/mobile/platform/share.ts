import { Share } from 'react-native';
import { modalSettled } from '../stores/shell/overlays';

export async function shareText(message: string): Promise<'shared' | 'copied'> {
  await modalSettled();
  await Share.share({ message });
  return 'shared';
}
