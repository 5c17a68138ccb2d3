import { MeetupDetailScreen } from './MeetupDetailScreen';
import { MeetupEditorScreen } from './MeetupEditorScreen';

export const meetupRoutes = [
  { name: 'MeetupDetail', component: MeetupDetailScreen },
  { name: 'MeetupEditor', component: MeetupEditorScreen },
];
