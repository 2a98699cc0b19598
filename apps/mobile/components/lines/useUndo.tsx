import {
  changeOfPatch,
  reverseChange,
  type Slots,
  type SlotsChange,
  type SlotsPatch,
} from '@hlm/shared';
import { useMemo, useState, type ReactElement } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useLatest } from '../../hooks/useLatest';
import { useRecords } from '../../hooks/useTeam';
import { attempt, showToast } from '../../stores/feedback';
import { Button } from '../kit';

type History = StoreApi<{ changes: SlotsChange[] }>;

function UndoButton({ history, onPress }: { history: History; onPress: () => void }) {
  const isEmpty = useStore(history, ({ changes }) => changes.length === 0);
  return <Button kind="link" label="Undo" disabled={isEmpty} onPress={onPress} />;
}

interface Undoable {
  /** For `LineBoard`'s `onChange`. What `save` throws is shown. */
  change: (patch: SlotsPatch) => void;
  /** It keeps its identity, so it can stand in a header. */
  undoButton: ReactElement;
}

/** Remembers the changes made on this screen, and takes them back one at a time. */
export function useUndo(slots: Slots, save: (patch: SlotsPatch) => void): Undoable {
  const latest = useLatest({ slots, save, players: useRecords('players') });
  const [history] = useState<History>(() => createStore(() => ({ changes: [] as SlotsChange[] })));
  return useMemo(() => {
    const change = (patch: SlotsPatch) => {
      const made = changeOfPatch(latest.current.slots, patch);
      latest.current.save(patch);
      history.setState(({ changes }) => ({ changes: [...changes, made] }));
    };
    const undo = () => {
      const { changes } = history.getState();
      const last = changes.at(-1);
      if (!last) return;
      const patch = reverseChange(latest.current.slots, last, latest.current.players);
      const count = Object.keys(patch).length;
      if (count > 0) latest.current.save(patch);
      history.setState({ changes: changes.slice(0, -1) });
      if (count === 0) showToast('Not undone: those players or slots have changed since');
      else if (count < Object.keys(last.after).length)
        showToast('Undone, except where the lines have changed since');
    };
    return {
      change: (patch) => void attempt(() => change(patch)),
      undoButton: <UndoButton history={history} onPress={() => attempt(undo)} />,
    };
  }, [history, latest]);
}
