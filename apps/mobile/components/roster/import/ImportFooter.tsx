import { countOf, type ImportRow } from '@hlm/shared';
import { Button, Text, Touchable } from '../../kit';

interface ImportFooterProps {
  rows: ImportRow[];
  note?: string;
  label: string;
  isEmpty: boolean;
  onShow: (row: ImportRow) => void;
  onImport: () => void;
}

export function ImportFooter(props: ImportFooterProps) {
  const { rows, note = 'Stats start at zero.', label, isEmpty, onShow, onImport } = props;
  const unsettled = rows.filter(({ problem }) => problem);
  const [first] = unsettled;
  const noun = unsettled.every(({ suggestion }) => suggestion !== undefined) ? 'number' : 'player';
  const isAllHere = rows.length > 0 && rows.every(({ copy, isSame }) => copy ?? isSame);
  return (
    <>
      {first ? (
        <Touchable
          onPress={() => onShow(first)}
          className="-my-2 min-h-11 flex-row items-center justify-center gap-2"
        >
          <Text variant="detail" tone="amber" className="shrink">
            Settle {countOf(unsettled.length, noun)} first.
          </Text>
          <Text variant="detail" tone="teal" className="font-bold">
            Show
          </Text>
        </Touchable>
      ) : (
        <Text variant="detail" className="py-1 text-center">
          {isAllHere ? 'They are all on the roster already.' : note}
        </Text>
      )}
      <Button label={label} onPress={onImport} disabled={isEmpty || !!first} />
    </>
  );
}
