export * from './game';
export * from './limits';
export * from './lines';
export * from './refusal';
export * from './roles';
export * from './roster';
export * from './schemas';
export * from './writes';
