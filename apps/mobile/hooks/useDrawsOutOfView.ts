/** Whether to draw the parts that a coach must scroll to. A phone draws them with the rest. */
export const useDrawsOutOfView = (): boolean => true;
