import { Box, Tag, Text, Touchable, type Tone } from '../kit';

// The gaps keep figures apart when large text makes them outgrow their columns.
const LINE = 'flex-row items-center gap-2';
const COLUMNS = ['min-w-[3rem]', 'min-w-[2.75rem]', 'min-w-[2.75rem]'];

const percentOf = (part: number): `${number}%` => `${100 * Math.min(1, part || 0)}%`;

export function TimeHeading({ title, columns }: { title: string; columns: readonly string[] }) {
  return (
    <Box className={`${LINE} mt-1 pr-3`}>
      <Text variant="label" role="heading" aria-level={2} className="flex-1">
        {title}
      </Text>
      {columns.map((column, index) => (
        <Text
          key={column}
          variant="plain"
          tone="muted"
          className={`${COLUMNS[index]} text-right text-12 font-semibold uppercase`}
        >
          {column}
        </Text>
      ))}
    </Box>
  );
}

interface TimeRowProps {
  jersey: number | undefined;
  name: string;
  labels: readonly string[];
  /** The first stands out. */
  figures: readonly string[];
  /** The bar and its mark, as parts of the whole width. */
  bar: number;
  mark: number | undefined;
  isBehind: boolean;
  spokenLabel: string;
  divided?: boolean;
  onPress: () => void;
}

const capitalised = (label: string) => label.charAt(0).toUpperCase() + label.slice(1);

/** A player's line of a table and of a bar chart, in one. */
export function TimeRow(props: TimeRowProps) {
  const { jersey, name, labels, figures, bar, mark, isBehind, spokenLabel, divided, onPress } =
    props;
  const toneOf = (label: string): Tone =>
    isBehind && label === labels.at(-1) ? 'purple' : 'muted';
  return (
    <Touchable
      aria-label={spokenLabel}
      onPress={onPress}
      className={`gap-2 px-3 py-3 ${divided ? 'border-t border-raised' : ''}`}
    >
      <Box className={LINE}>
        <Text variant="plain" tabular className="min-w-[1.25rem] text-16 font-bold">
          {jersey ?? '–'}
        </Text>
        <Box className="flex-1 flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5">
          <Text tone="white" numberOfLines={2} className="shrink">
            {name}
          </Text>
          {labels.map((label) => (
            <Tag key={label} label={capitalised(label)} tone={toneOf(label)} />
          ))}
        </Box>
        {figures.map((figure, index) => (
          <Text
            key={index}
            tabular
            tone={index === 0 ? 'white' : 'soft'}
            className={`${COLUMNS[index]} text-right ${index === 0 ? 'font-bold' : ''}`}
          >
            {figure}
          </Text>
        ))}
      </Box>
      <Box className="relative h-2 rounded-full bg-raised">
        <Box
          className={`h-2 rounded-full ${isBehind ? 'bg-purple' : 'bg-teal'}`}
          style={{ width: percentOf(bar) }}
        />
        {mark !== undefined && (
          <Box className="absolute -top-1 h-4 w-0.5 bg-white" style={{ left: percentOf(mark) }} />
        )}
      </Box>
    </Touchable>
  );
}
