export * from './importPlan';
export * from './jerseys';
export * from './seasons';
export * from './names';
export * from './playerEdits';
export * from './playerIds';
export * from './importPreview';
export { seasonLabelOn } from './seasonLabels';
