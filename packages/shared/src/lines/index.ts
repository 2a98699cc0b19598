export * from './fill';
export * from './labels';
export * from './moves';
export * from './slots';
export * from './undo';
export * from './units';
