import type { ImportChoices, ImportRow } from '@hlm/shared';
import { useState } from 'react';

export type RowChoice = ImportChoices[string];

/** What the coach has ticked, typed and answered on a checklist's rows. */
export function useChoices() {
  const [choices, setChoices] = useState<ImportChoices>({});
  const chooseFor = (rows: readonly Pick<ImportRow, 'source'>[], choice: RowChoice) =>
    setChoices((before) => ({
      ...before,
      ...Object.fromEntries(rows.map(({ source: { id } }) => [id, { ...before[id], ...choice }])),
    }));
  return { choices, chooseFor };
}

export type ChooseFor = ReturnType<typeof useChoices>['chooseFor'];
