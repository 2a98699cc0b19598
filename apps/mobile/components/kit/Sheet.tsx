import { createContext, type ReactNode } from 'react';
import { useIsWide } from '../../hooks/useIsWide';
import { askToConfirm } from '../../stores/shell/feedback';
import { IconButton } from './Button';
import { Overlay } from './Overlay';
import { Box } from './primitives';
import { Scroller } from './Scroller';
import { Text } from './Text';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Closing asks first, so that typed text is not lost. */
  isDirty?: boolean;
  children: ReactNode;
  /** Stays in view under the scrolling content, and above the keyboard. */
  footer?: ReactNode;
}

/** Tells a sheet's content that closing it would lose typed text. */
export const SheetIsDirty = createContext(false);

/** Rises from the bottom on a phone, and is centred on a tablet. Mount it to show it. */
export function Sheet({ title, onClose, isDirty, children, footer }: SheetProps) {
  const centred = useIsWide();
  const close = async () => {
    const question = {
      title: 'Discard your changes?',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
    };
    if (!isDirty || (await askToConfirm(question))) onClose();
  };
  const heading = (
    <Box className="flex-row items-center py-1 pl-4 pr-2">
      <Text variant="heading" role="heading" className="flex-1" numberOfLines={2}>
        {title}
      </Text>
      <IconButton label="Close" icon="close" onPress={close} />
    </Box>
  );
  return (
    <Overlay label={title} centred={centred} onClose={close} heading={heading}>
      <Scroller className="shrink grow-0" contentClassName="gap-3 px-4 pb-4">
        <SheetIsDirty value={!!isDirty}>{children}</SheetIsDirty>
      </Scroller>
      {footer ? <Box className="gap-2 border-t border-raised px-4 py-3">{footer}</Box> : null}
    </Overlay>
  );
}
