import { useTranslation } from 'react-i18next';

import { useClub } from '../../api/clubs';
import { useUnreadBoardClubIds } from '../../api/posts';
import { AlbumTab } from '../album/AlbumTab';
import { BoardTab } from '../board/BoardTab';
import { ClubChatTab } from '../chat/ClubChatTab';
import { MeetupsTab } from '../meetups/MeetupsTab';
import { hasQueryData, Header, QueryView, Screen, SkeletonList, TabStrip } from '../ui';
import { useClubMenu } from './hooks/useClubMenu';
import { InfoTab } from './InfoTab';

const TABS = {
  info: InfoTab,
  board: BoardTab,
  album: AlbumTab,
  meetups: MeetupsTab,
  chat: ClubChatTab,
};

/** Members get five tabs; everyone else gets Info. */
export function ClubDetailScreen({ navigation, route }) {
  const { t } = useTranslation('clubs');
  const { clubId, tab: requestedTab } = route.params;
  const query = useClub(clubId);
  const club = hasQueryData(query) ? query.data : undefined;
  const openMenu = useClubMenu(clubId);
  const hasNewPosts = useUnreadBoardClubIds().includes(clubId);
  const tab = club?.role && Object.hasOwn(TABS, requestedTab) ? requestedTab : 'info';
  const Tab = TABS[tab];

  const options = Object.keys(TABS).map((value) => {
    const hasBadge = value === 'board' && tab !== 'board' && hasNewPosts;
    const accessibilityLabel = hasBadge ? t('tabs.boardWithNewPosts') : undefined;
    return { value, label: t(`tabs.${value}`), hasBadge, accessibilityLabel };
  });

  const header = (
    <>
      <Header title={club?.name} onMore={club && (() => openMenu(club))} />
      {club?.role && (
        <TabStrip
          options={options}
          value={tab}
          onChange={(value) => navigation.setParams({ tab: value })}
        />
      )}
    </>
  );

  return (
    <Screen header={header}>
      <QueryView query={query} skeleton={<SkeletonList variant="card" count={2} />}>
        {() => <Tab key={clubId} club={club} />}
      </QueryView>
    </Screen>
  );
}
