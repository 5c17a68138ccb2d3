import { useQuery } from '@tanstack/react-query';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';

/** Reads the permission without asking, and again whenever the app returns from the settings. */
export function useMicrophonePermission() {
  const { data, refetch } = useQuery({
    queryKey: ['microphonePermission'],
    queryFn: () => getRecordingPermissionsAsync(),
    networkMode: 'always',
    staleTime: 0,
    gcTime: 0,
    meta: { isPersisted: false },
  });
  return {
    isDenied: data?.status === 'denied',
    canAskAgain: Boolean(data?.canAskAgain),
    refresh: refetch,
    request: () => requestRecordingPermissionsAsync().finally(refetch),
  };
}
