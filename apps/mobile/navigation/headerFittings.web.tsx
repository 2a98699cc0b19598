import type { HeaderBackButtonProps, HeaderOptions } from '@react-navigation/elements';
import { IconButton } from '../components/kit';

/** In a browser the library's Back is too small for a thumb, and a long title runs under buttons. */
export const HEADER_FITTINGS: HeaderOptions = {
  headerLeft: ({ onPress }: HeaderBackButtonProps) =>
    onPress && <IconButton icon="arrow-back" label="Back" onPress={onPress} />,
  headerLeftContainerStyle: { paddingLeft: 4 },
  headerTitleContainerStyle: { flexShrink: 1 },
  headerRightContainerStyle: { flexBasis: 'auto' },
};
