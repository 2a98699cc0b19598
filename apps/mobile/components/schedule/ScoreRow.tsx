import { resultOf, scoreFields, type Game } from '@hlm/shared';
import { useState } from 'react';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { changeGame } from '../../stores/season/schedule';
import { Button, Card, ErrorText, Icon, Row, Sheet } from '../kit';
import { ScoreFields } from './ScoreFields';

export function ScoreSheet({ game, onClose }: { game: Game; onClose: () => void }) {
  const [before] = useState(game);
  const { scoreFor, scoreAgainst } = before;
  const { control, submit, error, isDirty } = useSchemaForm(scoreFields, {
    scoreFor,
    scoreAgainst,
  });
  const save = submit((score) => {
    changeGame(before, score);
    onClose();
  });
  return (
    <Sheet
      title="Final score"
      onClose={onClose}
      isDirty={isDirty}
      footer={<Button label="Save score" onPress={save} />}
    >
      <ScoreFields control={control} />
      <ErrorText message={error} />
    </Sheet>
  );
}

export function ScoreRow({ game }: { game: Game }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Card>
      <Row
        title={resultOf(game) ? 'Change the score' : 'Enter the score'}
        leading={<Icon name="trophy" colour="muted" />}
        trailing={<Icon name="chevron-forward" size={18} colour="muted" />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ScoreSheet game={game} onClose={() => setIsOpen(false)} />}
    </Card>
  );
}
