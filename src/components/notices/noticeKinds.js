import { i18n } from '../../i18n';
import { getMemberName } from '../../utils/labels';

const CHAT = { route: 'ChatRoom', idParameter: 'channelId' };
const MEETUP = { route: 'MeetupDetail', idParameter: 'meetupId' };
const REMOVAL = { icon: 'shield', tone: 'warning' };

/** The icon of each kind of notice, and the route that its `subjectId` opens. */
const NOTICE_KINDS = {
  like: { icon: 'heart', route: 'ProfileDetail', idParameter: 'userId' },
  match: { icon: 'heart-circle', ...CHAT },
  message: { icon: 'chatbubble', ...CHAT },
  comment: { icon: 'chatbox-ellipses', tone: 'ideal', route: 'PostDetail', idParameter: 'postId' },
  meetup_cancelled: { icon: 'calendar-clear', tone: 'warning', ...MEETUP },
  meetup_changed: { icon: 'calendar', tone: 'warning', ...MEETUP },
  meetup_seat_open: { icon: 'calendar', tone: 'success', ...MEETUP },
  club_host: { icon: 'ribbon', tone: 'ideal', route: 'ClubDetail', idParameter: 'clubId' },
  report_actioned: { icon: 'shield-checkmark', tone: 'success' },
  report_dismissed: { icon: 'shield', tone: 'neutral' },
  message_removed: REMOVAL,
  post_removed: REMOVAL,
  comment_removed: REMOVAL,
  photo_removed: REMOVAL,
  club_removed: REMOVAL,
  profile_removed: REMOVAL,
};

// A newer server may send a kind that this version of the app does not know.
const UNKNOWN_KIND = { icon: 'notifications' };

export function getNoticeKind({ kind }) {
  return NOTICE_KINDS[kind] ?? UNKNOWN_KIND;
}

/** Returns the `[name, params]` of the screen that shows the subject of `notice`, or null. */
export function getNoticeRoute(notice) {
  const { route, idParameter } = getNoticeKind(notice);
  return route ? [route, { [idParameter]: notice.subjectId }] : null;
}

export function formatNotice({ kind, actor, subjectTitle }) {
  return i18n.t([`notices:kinds.${kind}`, 'notices:kinds.unknown'], {
    nickname: getMemberName(actor),
    title: subjectTitle,
  });
}
