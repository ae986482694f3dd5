export * from '../../server/test/support';
export * from './phone';
export * from './site';
