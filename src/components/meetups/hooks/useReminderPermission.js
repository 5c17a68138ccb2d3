import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useAdapters } from '../../../context/adapters';

const PERMISSION_KEY = ['reminderPermission'];

/** `isGranted` is undefined at first, and is read again on return from the phone's settings. */
export function useReminderPermission() {
  const { reminders } = useAdapters();
  const queryClient = useQueryClient();
  const { data: isGranted } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => reminders.hasPermission(),
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
    meta: { isPersisted: false },
  });

  async function requestPermission() {
    const result = await reminders.requestPermission();
    queryClient.setQueryData(PERMISSION_KEY, result);
    return result;
  }

  return { isGranted, requestPermission };
}
