from django.urls import path

from doran.safety import views
from doran.safety.console.site import console_site
from doran.safety.deletion_page import show_deletion_page

urlpatterns = [
    path("blocks", views.BlocksView.as_view()),
    path("blocks/<uuid:user_id>", views.BlockView.as_view()),
    path("reports", views.ReportsView.as_view()),
    path("me", views.DeletableMeView.as_view()),
    path("auth/kakao/unlink", views.KakaoUnlinkWebhookView.as_view()),
    path("account-deletion", show_deletion_page),
    path("console/", console_site.urls),
]
