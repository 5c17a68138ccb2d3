import { Text, useIsShortScreen } from '../ui';

export function StepTitle({ title }) {
  return (
    <Text role="heading" variant={useIsShortScreen() ? 'heading' : 'title'}>
      {title}
    </Text>
  );
}
