from django.urls import path

from doran.profiles import views

urlpatterns = [
    path("me/consents", views.ConsentsView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
]
