import { hasConsent } from '../api/me';

/** Returns which stack the app shows: a key of `ROUTES_BY_STAGE`, or `loading` without `me`. */
export function getStage({ isSignedIn, isSuspended, me }) {
  if (isSuspended) return 'suspended';
  if (!isSignedIn) return 'signIn';
  if (!me) return 'loading';
  if (me.status === 'suspended') return 'suspended';
  if (!hasConsent(me, 'terms') || !hasConsent(me, 'privacy')) return 'consent';
  if (me.status === 'active') return 'member';
  return me.hasBasicInfo ? 'voice' : 'basicInfo';
}
