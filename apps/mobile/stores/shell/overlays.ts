import type { ReactNode } from 'react';
import { create } from 'zustand';

export interface OpenOverlay {
  id: string;
  label: string;
  content: ReactNode;
  onClose: () => void;
}

/** The open sheets and dialogs. The last is on top. */
export const useOverlays = create<{ open: OpenOverlay[] }>(() => ({ open: [] }));

/** Opens an overlay on top, or redraws it where it is. */
export const showOverlay = (overlay: OpenOverlay): void =>
  useOverlays.setState(({ open }) => ({
    open: open.some(({ id }) => id === overlay.id)
      ? open.map((other) => (other.id === overlay.id ? overlay : other))
      : [...open, overlay],
  }));

export const removeOverlay = (removedId: string): void =>
  useOverlays.setState(({ open }) => ({ open: open.filter(({ id }) => id !== removedId) }));
