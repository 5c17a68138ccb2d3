import { NoticesScreen } from './NoticesScreen';

/** Stack screens as `{name, component, options}`. */
export const noticeRoutes = [{ name: 'Notices', component: NoticesScreen }];
