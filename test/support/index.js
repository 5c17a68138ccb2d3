export * from './adapters';
export * from './api';
export * from './builders';
export * from './interactions';
export * from './render';
