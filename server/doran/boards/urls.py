from django.urls import path

from doran.boards.views import comments, posts

urlpatterns = [
    path("boards/unread", posts.UnreadBoardsView.as_view()),
    path("clubs/<uuid:club_id>/board", posts.BoardView.as_view()),
    path("clubs/<uuid:club_id>/board/visit", posts.BoardVisitView.as_view()),
    path("clubs/<uuid:club_id>/posts", posts.PostListView.as_view()),
    path("posts/<uuid:post_id>", posts.PostView.as_view()),
    path("posts/<uuid:post_id>/pin", posts.PinView.as_view()),
    path("posts/<uuid:post_id>/heart", posts.HeartView.as_view()),
    path("posts/<uuid:post_id>/hearts", posts.HeartListView.as_view()),
    path("posts/<uuid:post_id>/comments", comments.CommentListView.as_view()),
    path("comments/<uuid:comment_id>", comments.CommentView.as_view()),
]
