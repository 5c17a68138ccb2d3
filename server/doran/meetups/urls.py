from django.urls import path

from doran.meetups.views import departures, meetups

urlpatterns = [
    path("clubs/<uuid:club_id>/meetups", meetups.ClubMeetupsView.as_view()),
    path("clubs/<uuid:club_id>/leave", departures.LeaveClubView.as_view()),
    path("clubs/<uuid:club_id>/close", departures.CloseClubView.as_view()),
    path("clubs/<uuid:club_id>/members/<uuid:user_id>", departures.ClubMemberView.as_view()),
    path("meetups/<uuid:meetup_id>", meetups.MeetupView.as_view()),
    path("meetups/<uuid:meetup_id>/cancel", meetups.CancelMeetupView.as_view()),
    path("meetups/<uuid:meetup_id>/attend", meetups.AttendView.as_view()),
    path("meetups/<uuid:meetup_id>/attendees", meetups.AttendeesView.as_view()),
    path("meetups/<uuid:meetup_id>/seat-request", meetups.SeatRequestView.as_view()),
    path("me/meetups", meetups.AttendingMeetupsView.as_view()),
]
