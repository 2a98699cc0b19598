import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Text } from './Text';
import type { Tone } from './tones';

interface CalloutProps {
  message: string;
  stripe?: Tone;
  action?: Pick<ButtonProps, 'label' | 'spokenLabel' | 'onPress'>;
}

/** A sentence or two that explain the state of a screen or a section. */
export function Callout({ message, stripe, action }: CalloutProps) {
  return (
    <Card stripe={stripe} className="flex-row items-center gap-2 pl-4 pr-2">
      <Text role="status" className="flex-1 py-3">
        {message}
      </Text>
      {action && <Button kind="link" {...action} />}
    </Card>
  );
}
