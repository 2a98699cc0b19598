import { Refusal } from '@hlm/shared';

/** No answer came, or the answer was not our server's, such as a rink's Wi-Fi sign-in page. */
export class Unreachable extends Error {
  constructor(options?: ErrorOptions) {
    super('Can’t reach the server. Try again when you have a connection.', options);
  }
}

/** The server, or this device's storage, speaks a format that came after this release. */
export class AppOutdated extends Error {
  constructor(options?: ErrorOptions) {
    super('Update the app to carry on. Everything on this device is kept.', options);
  }
}

export const isRefusal = (error: unknown, status: number): error is Refusal =>
  error instanceof Refusal && error.status === status;

/** A failure that any other request would meet too, and that passes by itself. */
export const isOutage = (error: unknown): boolean =>
  error instanceof Unreachable ||
  (error instanceof Refusal && (error.status > 500 || [408, 429].includes(error.status)));

/** There is no point in trying the next request. */
export const stopsAllRequests = (error: unknown): boolean =>
  isOutage(error) || isRefusal(error, 401);

/** A refusal that sending again would not change. */
export const isFinal = (error: unknown): error is Refusal =>
  error instanceof Refusal && error.status < 500 && !stopsAllRequests(error);
