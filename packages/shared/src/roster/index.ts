export * from './importPlan';
export * from './jerseys';
export * from './seasons';
