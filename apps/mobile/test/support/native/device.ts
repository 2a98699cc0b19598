import { Platform } from 'react-native';

const sized = (width: number, height: number, top: number, bottom: number) => ({
  width,
  height,
  insets: { top, bottom, left: 0, right: 0 },
  fontScale: 1,
});

export type Device = ReturnType<typeof sized>;

export const DEVICES =
  Platform.OS === 'ios'
    ? [
        sized(390, 844, 47, 34),
        sized(375, 667, 20, 0),
        sized(320, 568, 20, 0),
        sized(1180, 820, 24, 20),
      ]
    : [sized(412, 915, 24, 24), sized(360, 640, 24, 0)];

export const HEADER_HEIGHT = Platform.OS === 'ios' ? 44 : 56;

/** The device that the app is running on. */
export const device: Device = { ...DEVICES[0]! };
