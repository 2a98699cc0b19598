import { describeFormat, minutesAndSeconds, settingsOf, type GameFormat } from '@hlm/shared';
import { useState } from 'react';
import { Button, Card, Icon, Row } from '../kit';
import { FormatSheet, ROTATION_NAMES } from './FormatSheet';

/** A game's settings. Without `onChange` they are read-only. */
export function FormatRow({
  format,
  onChange,
}: {
  format: GameFormat;
  onChange?: (format: GameFormat) => void;
}) {
  const [isChanging, setIsChanging] = useState(false);
  const { skaters, rotation, shiftSec } = settingsOf(format);
  return (
    <Card>
      <Row
        title={describeFormat(format)}
        detail={`${skaters} skaters · ${ROTATION_NAMES[rotation]} · ${minutesAndSeconds(shiftSec)} shifts`}
        leading={<Icon name="hourglass" colour="muted" />}
        control={
          onChange && (
            <Button
              kind="link"
              label="Change"
              spokenLabel="Change game settings"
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
