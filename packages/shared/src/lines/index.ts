export * from './fill';
export * from './labels';
export * from './merge';
export * from './moves';
export * from './slots';
export * from './spots';
export * from './undo';
export * from './units';
