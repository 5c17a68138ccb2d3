from django.urls import path

from doran.chat import views

urlpatterns = [
    path("chats", views.ChatsView.as_view()),
    path("chats/<uuid:channel_id>", views.ChatView.as_view()),
    path("chats/<uuid:channel_id>/messages", views.MessagesView.as_view()),
    path("chats/<uuid:channel_id>/read", views.ReadMarkView.as_view()),
    path("socket-tickets", views.SocketTicketsView.as_view()),
]
