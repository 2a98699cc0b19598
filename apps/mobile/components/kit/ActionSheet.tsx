import type { ReactNode } from 'react';
import { Card } from './Card';
import type { IconName } from './primitiveProps';
import { Icon } from './primitives';
import { Row } from './Row';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  detail?: string;
  icon: IconName;
  destructive?: boolean;
  onPress: () => unknown;
}

interface ActionSheetProps {
  title: string;
  /** False entries are left out, so that a condition can stand in the list. */
  actions: (SheetAction | false | undefined)[];
  onClose: () => void;
  /** Stands above the actions. */
  children?: ReactNode;
}

/** A menu. It closes before the chosen action runs. */
export function ActionSheet({ title, actions, onClose, children }: ActionSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <Card>
        {actions
          .filter((action) => !!action)
          .map(({ label, detail, icon, destructive, onPress }, index) => (
            <Row
              key={index}
              divided={index > 0}
              title={label}
              spokenLabel={label}
              titleTone={destructive ? 'red' : 'white'}
              detail={detail}
              leading={<Icon name={icon} colour={destructive ? 'red' : 'teal'} />}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
      </Card>
    </Sheet>
  );
}
