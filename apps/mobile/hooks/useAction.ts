import { useRef, useState } from 'react';
import { attempt, useFeedback } from '../stores/shell/feedback';

/**
 * Runs one action at a time, so that a second tap does nothing, and shows a failure as a toast.
 * It is busy while the action waits for the server, and not while it waits for an answer.
 */
export function useAction() {
  const [isRunning, setIsRunning] = useState(false);
  const isAsking = useFeedback(({ question }) => isRunning && question !== undefined);
  const isTaken = useRef(false);
  async function run(action: () => unknown): Promise<void> {
    if (isTaken.current) return;
    setIsRunning((isTaken.current = true));
    await attempt(action);
    setIsRunning((isTaken.current = false));
  }
  return { run, isBusy: isRunning && !isAsking };
}
