from django.urls import path

from doran.meetups import views

urlpatterns = [
    path("clubs/<uuid:club_id>/meetups", views.ClubMeetupsView.as_view()),
    path("clubs/<uuid:club_id>/leave", views.LeaveClubView.as_view()),
    path("clubs/<uuid:club_id>/close", views.CloseClubView.as_view()),
    path("clubs/<uuid:club_id>/members/<uuid:user_id>", views.ClubMemberView.as_view()),
    path("meetups/<uuid:meetup_id>", views.MeetupView.as_view()),
    path("meetups/<uuid:meetup_id>/cancel", views.CancelMeetupView.as_view()),
    path("meetups/<uuid:meetup_id>/attend", views.AttendView.as_view()),
    path("meetups/<uuid:meetup_id>/attendees", views.AttendeesView.as_view()),
    path("meetups/<uuid:meetup_id>/seat-request", views.SeatRequestView.as_view()),
    path("me/meetups", views.AttendingMeetupsView.as_view()),
]
