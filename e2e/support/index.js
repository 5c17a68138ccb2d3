export { expect } from '@playwright/test';
export * from './app';
export { test } from './fixtures';
export * from './network';
export * from './onboarding';
