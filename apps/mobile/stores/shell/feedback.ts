import { create } from 'zustand';
import { shareText } from '../../platform/share';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
  /** When it goes, however many sheets it has moved between. */
  until: number;
}

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface FeedbackState {
  toast?: Toast;
  /** Where the screen in view wants its toasts, if not at its foot. */
  toastTop?: number;
  /** The screen in view has no spot to spare, so a toast over it takes no taps. */
  areToastsPlain?: boolean;
  question?: Question & { answer: (confirmed: boolean) => void };
}

export const useFeedback = create<FeedbackState>(() => ({}));

export const showToast = (message: string, action?: Toast['action']): void =>
  useFeedback.setState({ toast: { message, action, until: Date.now() + (action ? 7000 : 3500) } });

export const hideToast = (): void => useFeedback.setState({ toast: undefined });

export function askToConfirm(question: Question): Promise<boolean> {
  useFeedback.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean) => {
      useFeedback.setState({ question: undefined });
      resolve(confirmed);
    };
    useFeedback.setState({ question: { ...question, answer } });
  });
}

export const reasonOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);

/** Runs an action that has no form to show its error in. Resolves to whether it worked. */
export async function attempt(action: () => unknown): Promise<boolean> {
  try {
    await action();
    return true;
  } catch (error) {
    showToast(reasonOf(error));
    return false;
  }
}

export const share = (text: string): Promise<boolean> =>
  attempt(async () => {
    if ((await shareText(text)) === 'copied') showToast('Copied. Paste it into a message.');
  });
