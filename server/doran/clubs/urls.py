from django.urls import path

from doran.clubs import views

urlpatterns = [
    path("clubs", views.ClubsView.as_view()),
    path("clubs/<uuid:club_id>", views.ClubView.as_view()),
    path("clubs/<uuid:club_id>/join", views.JoinView.as_view()),
    path("clubs/<uuid:club_id>/host", views.HostView.as_view()),
    path("clubs/<uuid:club_id>/members", views.MembersView.as_view()),
    path("clubs/<uuid:club_id>/roster", views.RosterView.as_view()),
    path("clubs/<uuid:club_id>/removals", views.RemovalsView.as_view()),
    path("clubs/<uuid:club_id>/removals/<uuid:user_id>", views.RemovalView.as_view()),
    path("me/clubs", views.JoinedClubsView.as_view()),
]
