import { Clipboard, Share } from 'react-native';

/** Where a browser has no share sheet, the text is copied. */
export async function shareText(message: string): Promise<'shared' | 'copied'> {
  try {
    await Share.share({ message });
    return 'shared';
  } catch (error) {
    if ((error as Error).name === 'AbortError') return 'shared';
    // Unlike navigator.clipboard, this also works on plain http.
    Clipboard.setString(message);
    return 'copied';
  }
}
