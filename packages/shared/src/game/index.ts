export * from './shiftRules';
