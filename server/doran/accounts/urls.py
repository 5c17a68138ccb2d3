from django.urls import path

from doran.accounts import views

urlpatterns = [
    path("auth/kakao", views.KakaoSignInView.as_view()),
    path("auth/kakao/authorize", views.KakaoAuthorizeView.as_view()),
    path("auth/kakao/callback", views.KakaoCallbackView.as_view(), name="kakao_callback"),
    path("auth/signup", views.SignUpView.as_view()),
    path("auth/refresh", views.RefreshView.as_view()),
]
