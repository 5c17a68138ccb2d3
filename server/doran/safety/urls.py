from django.urls import path

from doran.safety import views

urlpatterns = [
    path("blocks", views.BlocksView.as_view()),
    path("blocks/<uuid:user_id>", views.BlockView.as_view()),
    path("reports", views.ReportsView.as_view()),
    path("me", views.DeletableMeView.as_view()),
    path("auth/kakao/unlink", views.KakaoUnlinkWebhookView.as_view()),
]
