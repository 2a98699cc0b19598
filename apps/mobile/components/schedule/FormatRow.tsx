import { describeFormat, type GameFormat } from '@hlm/shared';
import { useState } from 'react';
import { Button, Card, Icon, Row } from '../kit';
import { FormatSheet } from './FormatSheet';

/** A game's period lengths. Without `onChange` they are read-only. */
export function FormatRow({
  format,
  onChange,
}: {
  format: GameFormat;
  onChange?: (format: GameFormat) => void;
}) {
  const [isChanging, setIsChanging] = useState(false);
  return (
    <Card>
      <Row
        title={describeFormat(format)}
        detail="Periods"
        leading={<Icon name="hourglass" colour="muted" />}
        control={
          onChange && (
            <Button
              kind="link"
              label="Change"
              spokenLabel="Change period lengths"
              onPress={() => setIsChanging(true)}
            />
          )
        }
      />
      {isChanging && onChange && (
        <FormatSheet format={format} onSave={onChange} onClose={() => setIsChanging(false)} />
      )}
    </Card>
  );
}
