import type { ReactNode } from 'react';
import type { Fetched } from '../../hooks/useFetched';
import { Callout, Card, Loading, SectionLabel } from '../kit';

interface FetchedListProps<Item> {
  label: string;
  fetched: Fetched<Item[]>;
  emptyMessage: string;
  renderRow: (item: Item, divided: boolean) => ReactNode;
}

/** A section that only the server can fill, with its loading, failed and empty states. */
export function FetchedList<Item>({
  label,
  fetched,
  emptyMessage,
  renderRow,
}: FetchedListProps<Item>) {
  const { value: items, error, reload } = fetched;
  return (
    <>
      <SectionLabel label={label} count={items?.length || undefined} />
      {error && (
        <Callout stripe="amber" message={error} action={{ label: 'Try again', onPress: reload }} />
      )}
      {!error && !items && <Loading label={`Loading ${label.toLowerCase()}`} />}
      {!error && items?.length === 0 && <Callout message={emptyMessage} />}
      {!!items?.length && <Card>{items.map((item, index) => renderRow(item, index > 0))}</Card>}
    </>
  );
}
