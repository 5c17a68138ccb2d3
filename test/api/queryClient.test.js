import { MutationObserver } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { ME_QUERY_KEY } from '../../src/api/me';
import { queryClient } from '../../src/api/queryClient';
import { AppError } from '../../src/utils/AppError';
import { buildMe, renderScreen } from '../support';

// The toast's animation would otherwise update it outside act().
jest.useFakeTimers();

test.each([
  ['profile_not_active', true],
  ['club_full', false],
])('after the refusal %s, me is invalidated: %s', async (code, expected) => {
  queryClient.setQueryData(ME_QUERY_KEY, buildMe());

  await queryClient.prefetchQuery({
    queryKey: ['clubs'],
    queryFn: () => Promise.reject(new AppError(code)),
  });

  expect(queryClient.getQueryState(ME_QUERY_KEY).isInvalidated).toBe(expected);
});

test.each([
  [undefined, 1],
  [{ hasOwnErrorUi: true }, 0],
])('a failed mutation with meta %j shows %d toasts', async (meta, expectedCount) => {
  await renderScreen(() => null);
  const mutationFn = () => Promise.reject(new AppError('club_full'));

  const mutation = new MutationObserver(queryClient, { mutationFn, meta });
  await act(() => expect(mutation.mutate()).rejects.toThrow());

  expect(screen.queryAllByTestId('toast')).toHaveLength(expectedCount);
});
