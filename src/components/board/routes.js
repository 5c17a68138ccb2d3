import { BoardSearchScreen } from './BoardSearchScreen';
import { PostDetailScreen } from './PostDetailScreen';
import { PostEditorScreen } from './PostEditorScreen';
import { PostHeartsScreen } from './PostHeartsScreen';

export const boardRoutes = [
  { name: 'BoardSearch', component: BoardSearchScreen },
  { name: 'PostDetail', component: PostDetailScreen, getId: ({ params }) => params.postId },
  { name: 'PostEditor', component: PostEditorScreen },
  { name: 'PostHearts', component: PostHeartsScreen },
];
