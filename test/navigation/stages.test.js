import { getStage } from '../../src/navigation/stages';
import { buildMe } from '../support';

test.each([
  [{ status: 'onboarding', consents: ['terms'] }, 'consent'],
  [{ status: 'active', consents: [] }, 'consent'],
  [{ status: 'onboarding', hasBasicInfo: false }, 'basicInfo'],
  [{ status: 'onboarding' }, 'voice'],
  [{ status: 'analyzing' }, 'voice'],
  [{ status: 'active' }, 'member'],
  [{ status: 'suspended', consents: [] }, 'suspended'],
])('an account with %j is at the stage %s', (overrides, expected) => {
  expect(getStage({ isSignedIn: true, me: buildMe(overrides) })).toBe(expected);
});

test.each([
  [{ isSignedIn: false }, 'signIn'],
  [{ isSignedIn: true }, 'loading'],
  [{ isSignedIn: false, isSuspended: true }, 'suspended'],
])('the session %j without an account is at the stage %s', (session, expected) => {
  expect(getStage(session)).toBe(expected);
});
