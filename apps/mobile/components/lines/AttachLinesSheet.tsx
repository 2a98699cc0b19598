import type { LineConfig } from '@hlm/shared';
import { Button, Card, Icon, Row, Sheet, Tag, useFormatMoment } from '../kit';
import { KIND_LABELS, KIND_TONES } from './labels';

interface AttachLinesSheetProps {
  configs: readonly LineConfig[];
  attachedId: string | undefined;
  onPick: (lineConfigId: string | null) => void;
  onClose: () => void;
}

const gameLinesFirst = (a: LineConfig, b: LineConfig) =>
  a.kind.localeCompare(b.kind) || b.updatedAt.localeCompare(a.updatedAt);

export function AttachLinesSheet({ configs, attachedId, onPick, onClose }: AttachLinesSheetProps) {
  const formatMoment = useFormatMoment();
  const pick = (id: string | null) => {
    if (id !== attachedId) onPick(id);
    onClose();
  };
  return (
    <Sheet
      title="Lines for this game"
      onClose={onClose}
      footer={
        attachedId && <Button kind="secondary" label="Detach lines" onPress={() => pick(null)} />
      }
    >
      <Card>
        {[...configs].sort(gameLinesFirst).map(({ id, name, kind, updatedAt }, index) => (
          <Row
            key={id}
            divided={index > 0}
            title={name}
            spokenLabel={id === attachedId ? `${name}, attached` : name}
            tag={<Tag label={KIND_LABELS[kind]} tone={KIND_TONES[kind]} />}
            detail={`Edited ${formatMoment(updatedAt, 'dateAndTime')}`}
            trailing={id === attachedId && <Icon name="checkmark" />}
            onPress={() => pick(id)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
