import { Text } from '../ui';
import { useIsShortScreen } from './hooks/useIsShortScreen';

export function StepTitle({ title }) {
  return (
    <Text role="heading" variant={useIsShortScreen() ? 'heading' : 'title'}>
      {title}
    </Text>
  );
}
