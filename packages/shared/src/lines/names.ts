import { LIMITS } from '../limits';
import type { LineConfig } from '../schemas/lineConfig';

/** Names that differ only in case count as one. */
export const isNameTaken = (name: string, taken: readonly string[]): boolean =>
  taken.some((other) => other.toLowerCase() === name.toLowerCase());

/** `stem` and `ending`, numbered if that is taken, with the stem cut so that the name fits. */
export function freeLinesName(stem: string, ending: string, taken: readonly string[]): string {
  for (let serial = 1; ; serial++) {
    const tail = serial === 1 ? ending : `${ending} (${serial})`;
    const head = stem.slice(0, LIMITS.nameLength - tail.length).replace(/\p{Cs}$/u, '');
    const name = head.trimEnd() + tail;
    if (!isNameTaken(name, taken)) return name;
  }
}

/** Numbers the later of configurations that share a name, as two staff may make offline. */
export function withDistinctNames(configs: readonly LineConfig[]): LineConfig[] {
  const taken = configs.map(({ name }) => name);
  const seen = new Set<string>();
  return configs.map((config) => {
    const isRepeat = seen.has(config.name.toLowerCase());
    seen.add(config.name.toLowerCase());
    if (!isRepeat) return config;
    const name = freeLinesName(config.name, '', taken);
    taken.push(name);
    return { ...config, name };
  });
}
