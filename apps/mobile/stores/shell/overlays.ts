import { createContext, type ReactNode } from 'react';
import { create } from 'zustand';

export interface OpenOverlay {
  id: string;
  label: string;
  content: ReactNode;
  onClose: () => void;
}

interface Overlays {
  /** The sheets and dialogs. The last is on top. */
  open: OpenOverlay[];
  /** Whether the system shows the Modal that holds them, which it does a little later. */
  isPresented: boolean;
}

export const useOverlays = create<Overlays>(() => ({ open: [], isPresented: false }));

/** The overlay that a component is drawn in. */
export const OverlayId = createContext<string | undefined>(undefined);

/** Opens an overlay on top, or redraws it where it is. */
export const showOverlay = (overlay: OpenOverlay): void =>
  useOverlays.setState(({ open }) => ({
    open: open.some(({ id }) => id === overlay.id)
      ? open.map((other) => (other.id === overlay.id ? overlay : other))
      : [...open, overlay],
  }));

export const removeOverlay = (removedId: string): void =>
  useOverlays.setState(({ open }) => ({ open: open.filter(({ id }) => id !== removedId) }));

export const modalShown = (): void => useOverlays.setState({ isPresented: true });
export const modalDismissed = (): void => useOverlays.setState({ isPresented: false });

const LOOK_EVERY_MS = 20;
/** iOS reports nothing of a Modal that it declined to present. */
const LONGEST_WAIT_MS = 1000;

/**
 * Resolves once the Modal has finished opening or closing. Whatever is native and may follow a sheet
 * waits for this: iOS presents from the topmost view controller (RCTPresentedViewController in
 * RCTUtils.mm), and if that is the Modal's, what it presents is dismissed with it or in its place.
 */
export async function modalSettled(): Promise<void> {
  for (let waitedMs = 0; waitedMs < LONGEST_WAIT_MS; waitedMs += LOOK_EVERY_MS) {
    // The first pause lets React take away a sheet that the same tap closed.
    await new Promise((resolve) => setTimeout(resolve, LOOK_EVERY_MS));
    const { open, isPresented } = useOverlays.getState();
    const isOpen = open.length > 0;
    if (isPresented === isOpen) return;
  }
}
