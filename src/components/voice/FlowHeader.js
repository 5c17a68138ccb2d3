import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useMe } from '../../api/me';
import { Header, StepIndicator, useHardwareBack } from '../ui';

/** The onboarding progress at `step`; a header with Back for a member, or when `onBack` is set. */
export function FlowHeader({ step, onBack }) {
  const { t } = useTranslation('voice');
  const isMember = useMe().status === 'active';
  useHardwareBack({ isEnabled: useIsFocused() && Boolean(onBack), onBack });
  if (isMember || onBack) return <Header title={t('headerTitle')} onBack={onBack} />;
  return <StepIndicator step={step} />;
}
