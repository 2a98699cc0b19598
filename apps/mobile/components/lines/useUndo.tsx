import {
  changeOfPatch,
  lineupPatch,
  reverseChange,
  spotsOf,
  type LineupPatch,
  type SpotFields,
  type Spots,
  type SpotsChange,
} from '@hlm/shared';
import { useRef, useState } from 'react';
import { useLatest } from '../../hooks/useLatest';
import { useRecords } from '../../hooks/useTeam';
import { attempt, showToast } from '../../stores/shell/feedback';
import { Button } from '../kit';

/** Remembers the changes made on this screen, and takes them back one at a time. */
export function useUndo(lineup: SpotFields, save: (patch: LineupPatch) => void) {
  const latest = useLatest({ lineup, save, players: useRecords('players') });
  const history = useRef<SpotsChange[]>([]);
  const [mayUndo, setMayUndo] = useState(false);
  const [undone, setUndone] = useState<Spots>();

  const change = (patch: Spots) => {
    const spots = spotsOf(latest.current.lineup);
    const made = changeOfPatch(spots, patch);
    latest.current.save(lineupPatch(spots, made.after));
    history.current.push(made);
    setMayUndo(true);
  };

  const undo = () => {
    const last = history.current.at(-1);
    if (!last) return;
    const spots = spotsOf(latest.current.lineup);
    const patch = reverseChange(spots, last, latest.current.players);
    const count = Object.keys(patch).length;
    if (count > 0) latest.current.save({ ...lineupPatch(spots, patch), undo: true });
    history.current.pop();
    setMayUndo(history.current.length > 0);
    if (count === 0) return showToast('Not undone: those players or slots have changed since');
    setUndone(patch);
    if (count < Object.keys(last.after).length)
      showToast('Undone, except where the lines have changed since');
  };

  return {
    /** For `LineBoard`'s `onChange`. What `save` throws is shown. */
    change: (patch: Spots) => void attempt(() => change(patch)),
    /** For `LineBoard`'s prop of that name. */
    undone,
    undoButton: (
      <Button kind="link" label="Undo" disabled={!mayUndo} onPress={() => attempt(undo)} />
    ),
  };
}
