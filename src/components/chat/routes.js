import { ChatRoomScreen } from './ChatRoomScreen';

export const chatRoutes = [{ name: 'ChatRoom', component: ChatRoomScreen }];
