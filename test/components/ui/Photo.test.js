import { useQuery } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { api } from '../../../src/api/client';
import { queryClient } from '../../../src/api/queryClient';
import { Photo } from '../../../src/components/ui';
import { buildPhoto, renderScreen, stubApi } from '../../support';

jest.mock('expo-image', () => ({ Image: 'Image' }));

const QUERY_KEY = ['cover'];
const getImage = () => screen.getByLabelText('Cover');

function Cover() {
  const { data } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => api.get('/cover'),
    staleTime: Infinity,
  });
  return <Photo photo={data} label="Cover" />;
}

test('an expired URL is renewed under the same cache key', async () => {
  stubApi({ 'GET /cover': buildPhoto({ url: '/media/renewed' }) });
  queryClient.setQueryData(QUERY_KEY, buildPhoto({ url: '/media/expired' }));
  await renderScreen(Cover);
  const { cacheKey } = getImage().props.source;

  fireEvent(getImage(), 'error');

  await waitFor(() =>
    expect(getImage().props.source).toEqual({
      uri: 'https://api.doran.test/media/renewed',
      cacheKey,
    }),
  );
});

test('a failure of a fresh URL causes no refetch loop', async () => {
  await queryClient.prefetchQuery({ queryKey: QUERY_KEY, queryFn: () => buildPhoto() });
  await renderScreen(Cover);

  fireEvent(getImage(), 'error');

  expect(queryClient.isFetching()).toBe(0);
});
