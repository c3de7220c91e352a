export * from './metrics';
export * from './palette';
export * from './theme';
export * from './type';
