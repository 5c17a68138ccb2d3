from django.urls import path

from doran.matching import views

urlpatterns = [
    path("recommendations", views.RecommendationsView.as_view()),
    path("recommendations/<uuid:user_id>/shown", views.ImpressionView.as_view()),
    path("recommendations/<uuid:user_id>/pass", views.PassView.as_view()),
    path("users/<uuid:user_id>", views.ProfileView.as_view()),
    path("likes", views.LikesView.as_view()),
    path("likes/received", views.ReceivedLikesView.as_view()),
    path("likes/received/seen", views.SeenLikesView.as_view()),
    path("likes/sent", views.SentLikesView.as_view()),
    path("matches", views.MatchesView.as_view()),
    path("matches/<uuid:match_id>", views.MatchView.as_view()),
]
