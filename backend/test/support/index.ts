export * from './databases';
export * from './eventually';
export * from './http-client';
export * from './test-api';
export * from './test-server';
export * from './test-socket';
