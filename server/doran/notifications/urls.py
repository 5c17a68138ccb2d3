from django.urls import path

from doran.notifications import views

urlpatterns = [
    path("devices", views.DevicesView.as_view()),
    path("notices", views.NoticesView.as_view()),
    path("notices/<uuid:notice_id>/read", views.NoticeReadView.as_view()),
    path("notices/read", views.NoticesReadView.as_view()),
]
