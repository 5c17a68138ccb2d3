import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { Input, Text } from '../../../src/components/ui';
import { setPreferences } from '../../../src/stores/preferences';

function getLargestFontSize({ props }) {
  return StyleSheet.flatten(props.style).fontSize * props.maxFontSizeMultiplier;
}

describe.each(['large', 'extra_large'])('with the font size %s', (fontScale) => {
  beforeEach(() => setPreferences({ fontScale }));

  test('the system setting enlarges body text up to 34 pt', () => {
    render(<Text>안녕</Text>);

    expect(getLargestFontSize(screen.getByText('안녕'))).toBeCloseTo(34);
  });

  test('the system setting enlarges typed text up to 34 pt', () => {
    render(<Input aria-label="Message" />);

    expect(getLargestFontSize(screen.getByLabelText('Message'))).toBeCloseTo(34);
  });
});

test('nested text inherits the limit of its parent', () => {
  render(
    <Text variant="title">
      Hello <Text color="primaryText">봄날</Text>
    </Text>,
  );

  expect(screen.getByText('봄날').props.maxFontSizeMultiplier).toBeUndefined();
});
