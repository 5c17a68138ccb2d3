from django.urls import path

from doran.uploads import views

urlpatterns = [
    path("media", views.UploadView.as_view()),
    path("media/<uuid:media_id>/<str:variant>", views.MediaFileView.as_view()),
]
