import { useState } from 'react';
import { Button } from '../kit';
import { DiscardSheet, type DiscardProps } from './DiscardSheet';

export function DiscardButton(props: DiscardProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button kind="danger" label="Discard recording" onPress={() => setIsOpen(true)} />
      {isOpen && <DiscardSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
