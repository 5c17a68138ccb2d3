from django.urls import path

from doran.core import views

urlpatterns = [
    path("health", views.HealthView.as_view()),
    path("ready", views.ReadinessView.as_view()),
    path("service-info", views.ServiceInfoView.as_view()),
]
