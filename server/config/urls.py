from django.urls import include, path

urlpatterns = [
    path("", include("doran.core.urls")),
    path("", include("doran.accounts.urls")),
    path("", include("doran.uploads.urls")),
    path("", include("doran.notifications.urls")),
    path("", include("doran.profiles.urls")),
    path("", include("doran.voice.urls")),
    path("", include("doran.chat.urls")),
    path("", include("doran.matching.urls")),
    path("", include("doran.clubs.urls")),
    path("", include("doran.albums.urls")),
    path("", include("doran.meetups.urls")),
    path("", include("doran.boards.urls")),
    path("", include("doran.safety.urls")),
]

handler400 = "doran.core.views.respond_bad_request"
handler404 = "doran.core.views.respond_not_found"
handler500 = "doran.core.views.respond_server_error"
