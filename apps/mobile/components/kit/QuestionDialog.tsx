import { useFeedback } from '../../stores/shell/feedback';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Box } from './primitives';
import { Scroller } from './Scroller';
import { Text } from './Text';

/** Shows the question that `askToConfirm` is waiting on. */
export function QuestionDialog() {
  const question = useFeedback((state) => state.question);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive, answer } = question;
  return (
    <Overlay label={title} centred onClose={() => answer(false)}>
      <Scroller className="grow-0" contentClassName="gap-3 p-4">
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {message ? <Text>{message}</Text> : null}
        <Box className="mt-1 flex-row gap-2">
          <Button
            kind="secondary"
            label={cancelLabel}
            onPress={() => answer(false)}
            className="flex-1"
          />
          <Button
            kind={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => answer(true)}
            className="flex-1"
          />
        </Box>
      </Scroller>
    </Overlay>
  );
}
