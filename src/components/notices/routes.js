import { NoticesScreen } from './NoticesScreen';

export const noticeRoutes = [{ name: 'Notices', component: NoticesScreen }];
