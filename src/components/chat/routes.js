import { ChatRoomScreen } from './ChatRoomScreen';

/** Stack screens as `{name, component, options}`. */
export const chatRoutes = [{ name: 'ChatRoom', component: ChatRoomScreen }];
