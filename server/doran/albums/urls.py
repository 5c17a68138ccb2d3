from django.urls import path

from doran.albums import views

urlpatterns = [
    path("clubs/<uuid:club_id>/photos", views.AlbumPhotoListView.as_view()),
    path("photos/<uuid:photo_id>", views.AlbumPhotoView.as_view()),
    path("photos/<uuid:photo_id>/caption", views.CaptionView.as_view()),
]
