import { AlbumUploadResumer } from '../components/album/AlbumUploadResumer';
import { MatchAnnouncer } from '../components/likes/MatchAnnouncer';
import { MeetupServices } from '../components/meetups/MeetupServices';
import { RealtimeConnection } from '../components/chat/RealtimeConnection';
import { NoticeBanners } from '../components/notices/NoticeBanners';
import { ReportSheetHost } from '../components/safety/ReportSheetHost';

/** The feature parts that stay mounted while an active member uses the app. */
export function MemberServices() {
  return (
    <>
      <AlbumUploadResumer />
      <MatchAnnouncer />
      <MeetupServices />
      <RealtimeConnection />
      <NoticeBanners />
      <ReportSheetHost />
    </>
  );
}
