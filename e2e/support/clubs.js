import { test as base } from './fixtures';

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

/** `test` with a `club` fixture, the result of `createClubWithMember`. */
export const test = base.extend({
  club: async ({ createMember, runScenario, openApp }, provide) =>
    provide(await createClubWithMember({ createMember, runScenario, openApp })),
});
