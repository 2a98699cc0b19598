/** A phone's header is the system's own, and needs none. */
export const HEADER_FITTINGS = {};
