import { MatchAnnouncer } from '../components/likes/MatchAnnouncer';
import { MeetupServices } from '../components/meetups/MeetupServices';

/** The feature parts that stay mounted while an active member uses the app. */
export function MemberServices() {
  return (
    <>
      <MatchAnnouncer />
      <MeetupServices />
    </>
  );
}
