export * from './theme';
export * from './sizes';
