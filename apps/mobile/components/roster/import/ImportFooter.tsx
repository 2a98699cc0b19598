import { countOf, type ImportRow } from '@hlm/shared';
import { Button, Text, Touchable } from '../../kit';
import type { ImportDraft } from './useImportDraft';

interface ImportFooterProps {
  draft: ImportDraft;
  /** A refused import can go with nobody ticked, to release the edits that wait behind it. */
  hasPicks: boolean;
  onShow: (row: ImportRow) => void;
  onImport: () => void;
}

export function ImportFooter({ draft, hasPicks, onShow, onImport }: ImportFooterProps) {
  const { rows, tickedCount } = draft;
  const unsettled = rows.filter(({ problem }) => problem);
  const [first] = unsettled;
  const isAllImported = rows.length > 0 && rows.every(({ copy }) => copy);
  return (
    <>
      {first ? (
        <Touchable
          onPress={() => onShow(first)}
          className="-my-2 min-h-11 flex-row items-center justify-center gap-2"
        >
          <Text variant="detail" tone="amber" className="shrink">
            Settle {countOf(unsettled.length, 'number')} first.
          </Text>
          <Text variant="detail" tone="teal" className="font-bold">
            Show
          </Text>
        </Touchable>
      ) : (
        <Text variant="detail" className="py-1 text-center">
          {isAllImported ? 'Everyone from that season is here already.' : 'Stats start at zero.'}
        </Text>
      )}
      <Button
        eager
        label={
          hasPicks && tickedCount === 0
            ? 'Finish import'
            : `Import ${countOf(tickedCount, 'player')}`
        }
        onPress={onImport}
        disabled={!hasPicks || !!first}
      />
    </>
  );
}
