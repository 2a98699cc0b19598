import { describeImport, countOf, type ImportRow } from '@hlm/shared';
import { Button, Text, Touchable } from '../../kit';
import type { ImportDraft } from './useImportDraft';

interface ImportFooterProps {
  draft: ImportDraft;
  onShow: (row: ImportRow) => void;
  onImport: () => void;
}

export function ImportFooter({ draft, onShow, onImport }: ImportFooterProps) {
  const { rows, tickedCount, lines } = draft;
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
        label={`Import ${describeImport(tickedCount, lines.length)}`}
        onPress={onImport}
        disabled={tickedCount + lines.length === 0 || !!first}
      />
    </>
  );
}
