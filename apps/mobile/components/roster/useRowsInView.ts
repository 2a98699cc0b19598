import { useWindowDimensions } from 'react-native';

const ROW_HEIGHT = 57;
/** The header, the list's own heading and the bottom bar, at their smallest. */
const FRAME_HEIGHT = 220;

/** How many rows a list draws at first. The rest follow once those are on screen. */
export const useRowsInView = (): number =>
  Math.ceil((useWindowDimensions().height - FRAME_HEIGHT) / ROW_HEIGHT);
