import { getFetchTime, queryClient } from './queryClient';

const RENEWAL_INTERVAL_MS = 60_000;

/** Refetches the visible queries that are old enough to hold expired media URLs. */
export function renewMediaUrls() {
  const predicate = (query) => Date.now() - getFetchTime(query) > RENEWAL_INTERVAL_MS;
  return queryClient.refetchQueries({ type: 'active', predicate }, { cancelRefetch: false });
}

function listMediaUrls(data, mediaId) {
  if (Object(data) !== data) return [];
  if (data.id === mediaId && data.url) return [data.url];
  return Object.values(data).flatMap((value) => listMediaUrls(value, mediaId));
}

/** Resolves to another signed URL of the server media `{id, url}`, or to undefined. */
export async function fetchRenewedUrl({ id, url }) {
  await renewMediaUrls();
  const visibleData = queryClient.getQueriesData({ type: 'active' });
  return listMediaUrls(visibleData, id).find((otherUrl) => otherUrl !== url);
}
