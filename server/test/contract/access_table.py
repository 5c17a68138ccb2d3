"""Every operation of openapi.yaml, with a valid request and what each caller gets for it."""

from test.contract import inputs
from test.contract.inputs import build_report, refer_to
from test.contract.operations import Row
from test.contract.policies import (
    ACTIVE,
    AUTHOR,
    CLUB_HOST,
    CLUB_MEMBERS,
    EVERYONE,
    MATCHED_PAIR,
    NOT_BLOCKED,
    NOT_FOUND,
    NOT_SUSPENDED,
    ORGANIZER,
    OTHERS_NOT_BLOCKED,
    OWNER,
    READERS,
    SIGNED_IN,
    override,
)
from test.contract.world import Caller

TIMESTAMP = "2027-01-01T09:00:00+09:00"
MATCH_CHAT = {"path_ids": {"channelId": "match_channel_id"}, "label": "match"}
STRANGER = {"userId": "stranger_id"}
FULL_MEETUP = {"meetupId": "full_meetup_id"}

ACCOUNT_ROWS = [
    Row("getHealth", EVERYONE),
    Row("getReadiness", EVERYONE),
    Row("getServiceInfo", EVERYONE),
    Row("authorizeWithKakao", EVERYONE, query=inputs.AUTHORIZATION),
    Row("relayKakaoResult", EVERYONE, query=inputs.build_callback),
    # No session stands in for a code that Kakao issued.
    Row(
        "signInWithKakao",
        dict.fromkeys(Caller, "kakao_code_invalid"),
        {"code": "unknown", "codeVerifier": "v" * 43},
    ),
    Row("signUp", EVERYONE, inputs.build_signup),
    Row("refreshSession", SIGNED_IN, inputs.build_refresh),
    Row("signOut", SIGNED_IN),
    Row("getMe", SIGNED_IN),
    Row("deleteMe", SIGNED_IN),
    Row("updateMe", NOT_SUSPENDED, inputs.build_profile),
    Row("recordConsents", NOT_SUSPENDED, {"kinds": ["terms"]}),
    Row("uploadMedia", NOT_SUSPENDED, inputs.build_upload),
    Row("downloadMedia", EVERYONE, query=inputs.build_signature),
    Row(
        "downloadMedia",
        dict.fromkeys(Caller, "media_url_expired"),
        query={"expires": 2**32, "signature": "0" * 32},
        label="unsigned",
    ),
    Row("registerDevice", ACTIVE, {"token": "device-token", "platform": "ios"}),
    Row("listNotices", ACTIVE),
    Row("markNoticesRead", ACTIVE, {"until": TIMESTAMP}),
    Row("markNoticeRead", OWNER),
]

VOICE_ROWS = [
    Row("getVocabulary", NOT_SUSPENDED),
    Row("getVoiceState", NOT_SUSPENDED),
    Row("submitRecording", NOT_SUSPENDED, inputs.build_recording),
    Row("discardRecording", NOT_SUSPENDED),
    Row("confirmRecording", NOT_SUSPENDED, inputs.build_confirmation),
    Row("updateKeywords", override(NOT_SUSPENDED, onboarding=NOT_FOUND), inputs.KEYWORDS),
]

MATCHING_ROWS = [
    Row("listRecommendations", ACTIVE),
    Row("markRecommendationShown", ACTIVE, path_ids=STRANGER),
    Row("passRecommendation", ACTIVE, path_ids=STRANGER),
    Row("undoPass", ACTIVE, path_ids=STRANGER),
    Row("getProfile", NOT_BLOCKED),
    Row("createLike", OTHERS_NOT_BLOCKED, refer_to(toId="host_id")),
    Row("listReceivedLikes", ACTIVE),
    Row("listSentLikes", ACTIVE),
    Row("markLikesSeen", ACTIVE),
    Row("listMatches", ACTIVE),
    Row("leaveMatch", MATCHED_PAIR),
]

CHAT_ROWS = [
    Row("createSocketTicket", ACTIVE),
    Row("listChats", ACTIVE),
    Row("getChat", CLUB_MEMBERS),
    Row("getChat", MATCHED_PAIR, **MATCH_CHAT),
    Row("listMessages", CLUB_MEMBERS, query={"before": 100}),
    Row("listMessages", MATCHED_PAIR, query={"after": 0}, **MATCH_CHAT),
    Row("markChatRead", CLUB_MEMBERS, {"sequence": 1}),
    Row("markChatRead", MATCHED_PAIR, {"sequence": 1}, **MATCH_CHAT),
    # The blocker lost this chat with the block; the blocked member keeps it as ended.
    Row(
        "dismissChat",
        override(CLUB_MEMBERS, member=NOT_FOUND, host=NOT_FOUND),
        path_ids={"channelId": "ended_channel_id"},
    ),
]

CLUB_ROWS = [
    Row("searchClubs", ACTIVE, query={"search": "모임", "radiusKm": 20}),
    Row("listJoinedClubs", ACTIVE),
    Row("createClub", ACTIVE, inputs.build_club),
    Row("getClub", ACTIVE),
    Row("getClub", NOT_BLOCKED, path_ids={"clubId": "empty_club_id"}, label="not_joined"),
    Row("listClubMembers", ACTIVE),
    Row("joinClub", override(ACTIVE, removed="removed_from_club")),
    Row("joinClub", NOT_BLOCKED, path_ids={"clubId": "empty_club_id"}, label="not_joined"),
    Row("leaveClub", override(CLUB_MEMBERS, host="host_cannot_leave")),
    Row("updateClub", CLUB_HOST, inputs.CLUB),
    Row("closeClub", override(CLUB_HOST, host="club_has_members")),
    Row("closeClub", OWNER, path_ids={"clubId": "empty_club_id"}, label="sole_host"),
    Row("transferClubHost", CLUB_HOST, refer_to(userId="member_id")),
    Row("listClubRoster", CLUB_HOST),
    Row("removeClubMember", CLUB_HOST, path_ids={"userId": "attendee_id"}),
    Row("listClubRemovals", CLUB_HOST),
    Row("allowClubRejoin", CLUB_HOST, path_ids={"userId": "removed_id"}),
]

MEETUP_ROWS = [
    Row("listAttendingMeetups", ACTIVE),
    Row("listClubMeetups", CLUB_MEMBERS, query={"period": "upcoming"}),
    Row("createMeetup", CLUB_MEMBERS, inputs.build_meetup("impromptu")),
    Row("createMeetup", CLUB_HOST, inputs.build_meetup("regular"), label="regular"),
    Row("getMeetup", CLUB_MEMBERS),
    Row("updateMeetup", ORGANIZER, inputs.build_meetup("regular")),
    Row("cancelMeetup", ORGANIZER),
    Row("listMeetupAttendees", CLUB_MEMBERS),
    Row("attendMeetup", CLUB_MEMBERS),
    Row("cancelAttendance", CLUB_MEMBERS),
    Row("requestSeat", CLUB_MEMBERS, path_ids=FULL_MEETUP),
    Row("withdrawSeatRequest", CLUB_MEMBERS, path_ids=FULL_MEETUP),
]

BOARD_ROWS = [
    Row("listUnreadBoards", ACTIVE),
    Row("getBoard", CLUB_MEMBERS),
    Row("recordBoardVisit", CLUB_MEMBERS, {"seenUntil": TIMESTAMP}),
    Row("listPosts", CLUB_MEMBERS, query={"search": "함께"}),
    Row("createPost", CLUB_MEMBERS, inputs.build_post),
    Row("getPost", READERS),
    Row("updatePost", AUTHOR, inputs.build_post),
    Row("deletePost", AUTHOR),
    Row("pinPost", override(READERS, member="host_required")),
    Row("unpinPost", override(READERS, member="host_required")),
    Row("listPostHearts", READERS),
    Row("sendPostHeart", READERS),
    Row("withdrawPostHeart", READERS),
    Row("listComments", READERS),
    Row("createComment", READERS, inputs.build_comment),
    Row("updateComment", AUTHOR, {"body": "고쳤어요"}),
    Row("deleteComment", AUTHOR),
    Row("listAlbumPhotos", CLUB_MEMBERS),
    Row("createAlbumPhoto", CLUB_MEMBERS, inputs.build_album_photo),
    Row("updateCaption", AUTHOR, {"caption": "정상에서"}),
    Row("deleteAlbumPhoto", AUTHOR),
]

# A block never prevents a report or a block in return.
ANY_REPORTER = override(ACTIVE, host="cannot_report_self")
CLUB_REPORTER = override(CLUB_MEMBERS, host="cannot_report_self")
CHAT_REPORTER = override(MATCHED_PAIR, host="cannot_report_self")
SAFETY_ROWS = [
    Row("listBlocks", ACTIVE),
    Row("blockMember", override(ACTIVE, host="cannot_block_self"), refer_to(userId="host_id")),
    Row("unblockMember", ACTIVE, path_ids={"userId": "blocked_id"}),
    Row("createReport", ANY_REPORTER, build_report("profile", "host_id"), label="profile"),
    Row("createReport", ANY_REPORTER, build_report("club", "clubId"), label="club"),
    Row("createReport", CLUB_REPORTER, build_report("post", "postId"), label="post"),
    Row("createReport", CLUB_REPORTER, build_report("comment", "commentId"), label="comment"),
    Row("createReport", CLUB_REPORTER, build_report("photo", "photoId"), label="photo"),
    Row("createReport", CHAT_REPORTER, build_report("chat", "match_message_id"), label="chat"),
]

ROWS = [
    *ACCOUNT_ROWS,
    *VOICE_ROWS,
    *MATCHING_ROWS,
    *CHAT_ROWS,
    *CLUB_ROWS,
    *MEETUP_ROWS,
    *BOARD_ROWS,
    *SAFETY_ROWS,
]
