import { DUTIES, type Duty, type Entry } from '../../schemas/entry';

export type Holder = Pick<Entry, 'deviceId' | 'userId'>;

/** Who records what. It decides which controls a screen shows, and no tap needs it to count. */
export type Holders = Partial<Record<Duty, Holder>>;

export const isDoorClaim = (entry: Entry): boolean =>
  entry.type === 'claim' && !entry.duties.includes('clock');

/** The clock is anyone's until it is started, and a door that nobody picked goes with it. */
export function dutiesOf({ holders }: { holders: Holders }, deviceId: string): Duty[] {
  const holds = (duty: Duty) => holders[duty]?.deviceId === deviceId;
  const hasClock = !holders.clock || holds('clock');
  const hasOpenDoors = hasClock && !holds('F') && !holds('D');
  return DUTIES.filter((duty) =>
    duty === 'clock' ? hasClock : holds(duty) || (hasOpenDoors && !holders[duty]),
  );
}

/** Whoever starts the clock also has the doors that are left, unless they picked one. */
export function withClockStarted(holders: Holders, { deviceId, userId }: Holder): Holders {
  const duties = dutiesOf({ holders }, deviceId);
  return { ...holders, ...Object.fromEntries(duties.map((duty) => [duty, { deviceId, userId }])) };
}
