import { LIMITS } from '../limits';
import type { LineConfig } from '../schemas/lineConfig';

/** Names that differ only in case count as one. */
const keyOf = (name: string) => name.toLowerCase();

export const isNameTaken = (name: string, taken: readonly string[]): boolean =>
  taken.map(keyOf).includes(keyOf(name));

/** `stem` and `ending`, numbered from 2 on, with the stem cut so that the name fits. */
function numbered(stem: string, ending: string, serial: number): string {
  const tail = serial === 1 ? ending : `${ending} (${serial})`;
  const head = stem.slice(0, LIMITS.nameLength - tail.length).replace(/\p{Cs}$/u, '');
  return head.trimEnd() + tail;
}

export function freeLinesName(stem: string, ending: string, taken: readonly string[]): string {
  let serial = 1;
  while (isNameTaken(numbered(stem, ending, serial), taken)) serial++;
  return numbered(stem, ending, serial);
}

/** Numbers the later of configurations that share a name, as two staff may make offline. */
export function withDistinctNames(configs: readonly LineConfig[]): LineConfig[] {
  const taken = new Set(configs.map(({ name }) => keyOf(name)));
  const lastSerials = new Map<string, number>();
  return configs.map((config) => {
    let serial = (lastSerials.get(keyOf(config.name)) ?? 0) + 1;
    while (serial > 1 && taken.has(keyOf(numbered(config.name, '', serial)))) serial++;
    lastSerials.set(keyOf(config.name), serial);
    if (serial === 1) return config;
    const name = numbered(config.name, '', serial);
    taken.add(keyOf(name));
    return { ...config, name };
  });
}
