/** An invite's link opens the server's own page, in a browser. On a phone it is pasted instead. */
export const takeOpenedInvite = (): string | undefined => undefined;

export const onInviteOpened =
  (_listener: () => void): (() => void) =>
  () =>
    undefined;
