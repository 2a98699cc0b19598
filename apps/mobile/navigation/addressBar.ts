import type { LinkingOptions } from '@react-navigation/native';
import type { stackTo, StackRoutes } from './routes';

/** A phone has no address bar. */
export const linking: LinkingOptions<StackRoutes> | undefined = undefined;

export const stackFromAddress = (): ReturnType<typeof stackTo> | undefined => undefined;

export function clearAddress(): void {}
