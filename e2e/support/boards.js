import { readFileSync } from 'node:fs';
import path from 'node:path';
import { failRequests, holdRequests } from './network';

const ILLUSTRATION_DIRECTORY = path.resolve(__dirname, '../../server/dev/assets/illustrations');
const ILLUSTRATION_NAMES = ['cosmos-field', 'snowy-pines', 'ginkgo-avenue', 'bamboo-grove'];

export const CORRUPT_PHOTO = { name: 'a.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') };

/** Returns `count` picker files. */
export function listPhotoFiles(count) {
  return Array.from({ length: count }, (_, index) => {
    const name = `${ILLUSTRATION_NAMES[index % ILLUSTRATION_NAMES.length]}.jpg`;
    const buffer = readFileSync(path.join(ILLUSTRATION_DIRECTORY, name));
    return { name: `${index}-${name}`, mimeType: 'image/jpeg', buffer };
  });
}

/** Presses the button `buttonName` and answers the photo picker with `files`. */
export async function choosePhotos(page, buttonName, files) {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await chooser).setFiles(files);
}

/** Presses the last button of exactly that `name`, which is the one in the topmost layer. */
export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

/** Creates a club that 수선화 hosts and 은하수 joined. `openTab` opens it, by default as 은하수. */
export async function createClubWithMember({ createMember, runScenario, openApp }) {
  const host = await createMember({ nickname: '수선화' });
  const member = await createMember({ nickname: '은하수' });
  const { id: clubId } = await runScenario('clubs.create_club', {
    hostId: host.id,
    memberIds: [member.id],
  });
  return {
    clubId,
    host,
    member,
    createPost: (row) => runScenario('boards.create_post', { clubId, ...row }),
    openTab: (tab, options) =>
      openApp({ member, route: 'ClubDetail', params: { clubId, tab }, ...options }),
    openPost: (post, options) =>
      openApp({ member, route: 'PostDetail', params: { postId: post.id }, ...options }),
  };
}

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

export const scrollToTop = (locator) => locator.evaluate((element) => element.scrollIntoView());
