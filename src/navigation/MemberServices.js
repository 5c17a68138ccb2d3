import { AlbumUploadResumer } from '../components/album/AlbumUploadResumer';
import { RealtimeConnection } from '../components/chat/RealtimeConnection';
import { ClubEventSync } from '../components/clubs/ClubEventSync';
import { MatchAnnouncer } from '../components/likes/MatchAnnouncer';
import { MeetupReminders } from '../components/meetups/MeetupReminders';
import { DeviceRegistration } from '../components/notices/DeviceRegistration';
import { NoticeBanners } from '../components/notices/NoticeBanners';
import { ReportSheetHost } from '../components/safety/ReportSheetHost';

/** The feature parts that stay mounted while an active member uses the app. */
export function MemberServices() {
  return (
    <>
      <AlbumUploadResumer />
      <ClubEventSync />
      <DeviceRegistration />
      <MatchAnnouncer />
      <MeetupReminders />
      <RealtimeConnection />
      <NoticeBanners />
      <ReportSheetHost />
    </>
  );
}
