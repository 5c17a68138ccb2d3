import { createURL } from 'expo-linking';

export const linking = {
  prefixes: [createURL('/'), 'doran://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: { Meet: 'meet', Hearts: 'hearts', Clubs: 'clubs', Chats: 'chats', My: 'my' },
      },
      ChatRoom: 'chats/:channelId',
      ClubDetail: 'clubs/:clubId',
      MeetupDetail: 'meetups/:meetupId',
      Notices: 'notices',
      PostDetail: 'posts/:postId',
    },
  },
};
