import { failRequests, holdRequests } from '../support';
import { createClubWithMember } from '../support/clubs';

/** Captures the loading, empty and error states of the club `tab` whose list is at `apiPath`. */
export async function captureTabStates({ capture, ...fixtures }, { tab, apiPath, emptyTitle }) {
  const club = await createClubWithMember(fixtures);
  let releaseRequests;
  const beforeLoad = async (page) => (releaseRequests = await holdRequests(page, apiPath));
  const page = await club.openTab(tab, { beforeLoad });
  await page.getByRole('tab', { name: 'Album' }).waitFor();
  await capture(page, 'loading');
  releaseRequests();
  await page.getByText(emptyTitle).waitFor();
  await capture(page, 'empty');
  const failingPage = await club.openTab(tab, {
    beforeLoad: (newPage) => failRequests(newPage, apiPath),
  });
  await failingPage.getByRole('button', { name: 'Try again' }).waitFor();
  await capture(failingPage, 'error');
}
