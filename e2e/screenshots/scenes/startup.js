import { failRequests, holdRequests } from '../../support';

export default {
  loading: async ({ createMember, openApp, capture }) => {
    const beforeLoad = (page) => holdRequests(page, '/me');
    const page = await openApp({ member: await createMember(), beforeLoad });
    await page.getByRole('progressbar').first().waitFor();
    await capture(page);
  },
  error: async ({ createMember, openApp, capture }) => {
    const beforeLoad = (page) => failRequests(page, '/me');
    const page = await openApp({ member: await createMember(), beforeLoad });
    await page.getByRole('button', { name: 'Try again' }).waitFor();
    await capture(page);
  },
};
