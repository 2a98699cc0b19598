export * from './changes';
export * from './games';
export * from './lineConfigs';
export * from './players';
export * from './rosterImport';
export * from './seasons';
export * from './sessions';
export * from './teams';
