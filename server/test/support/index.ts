export * from './client';
export * from './people';
export * from './server';
export * from './socket';
export * from './storage';
