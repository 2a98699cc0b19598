import type { Spots } from '@hlm/shared';
import type { Placement } from '../board/placement';

export interface EditingProps {
  placement: Placement;
  onChange: (patch: Spots) => void;
  onClose: () => void;
}
