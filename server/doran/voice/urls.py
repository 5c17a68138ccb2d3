from django.urls import path

from doran.voice import views

urlpatterns = [
    path("keywords", views.VocabularyView.as_view()),
    path("me/voice", views.VoiceStateView.as_view()),
    path("me/voice/recording", views.RecordingView.as_view()),
    path("me/voice/recording/confirm", views.ConfirmationView.as_view()),
    path("me/voice/keywords", views.OwnKeywordsView.as_view()),
]
