import { ClubDetailScreen } from './ClubDetailScreen';
import { ClubEditorScreen } from './ClubEditorScreen';
import { ClubMembersScreen } from './ClubMembersScreen';

export const clubRoutes = [
  { name: 'ClubDetail', component: ClubDetailScreen },
  { name: 'ClubEditor', component: ClubEditorScreen },
  { name: 'ClubMembers', component: ClubMembersScreen },
];
