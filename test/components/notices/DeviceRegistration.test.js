import { waitFor } from '@testing-library/react-native';

import { DeviceRegistration } from '../../../src/components/notices/DeviceRegistration';
import { renderScreen } from '../../support';

test('the device registers its token', async () => {
  const { adapters } = await renderScreen(<DeviceRegistration />);

  await waitFor(() => expect(adapters.pushGateway.registeredTokens).toHaveLength(1));
});
