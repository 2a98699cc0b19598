export * from './actions/changes';
export * from './actions/checks';
export * from './actions/mends';
export * from './actions/record';
export * from './actions/rinkClock';
export * from './actions/undo';
export {
  canSkate,
  headCount,
  isAvailable,
  ownGroup,
  playersOfLine,
  runningPenalties,
  strengthOf,
} from './bench/availability';
export type * from './bench/benchState';
export * from './bench/choices';
export {
  groupOnIce,
  playersIn,
  playersOnIce,
  SKATER_GROUPS,
  skatersOnIce,
  spotsAt,
  USUAL_SPOTS,
  type SkaterGroup,
} from './bench/ice';
export * from './bench/rotation';
export type { Mark } from './clock/marks';
export { dutiesOf, type Holder } from './clock/timeline';
export * from './log/draft';
export * from './log/gameLog';
export * from './log/liveBench';
export type { Replay } from './log/replay';
export * from './log/sessions';
export * from './log/shownReplays';
export * from './log/snapshots';
export { NO_TIME, percentUnder, type PlayerTally, type Tally } from './played/fairShare';
export * from './played/likelyMistakes';
export * from './played/numbersWorn';
export * from './played/periodEvents';
export * from './played/playedGame';
export * from './played/recorders';
export * from './played/season';
export * from './played/shiftChart';
export * from './played/slices';
export * from './played/summary';
export * from './shiftRules';
export * from './spans';
export * from './text/clockText';
export * from './text/entryText';
export * from './text/eventText';
export * from './text/gameNotes';
export * from './text/periodNames';
export * from './text/results';
export * from './text/seasonText';
export * from './text/summaryText';
export * from './text/typedClock';
