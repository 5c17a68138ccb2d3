from doran.boards.services.comments import create_comment, delete_comment, update_comment
from doran.boards.services.posts import (
    PostContent,
    create_post,
    delete_post,
    record_board_visit,
    set_heart,
    set_pin,
    update_post,
)
from doran.boards.services.removal import delete_board_data, remove_comment, remove_post

__all__ = [
    "PostContent",
    "create_comment",
    "create_post",
    "delete_board_data",
    "delete_comment",
    "delete_post",
    "record_board_visit",
    "remove_comment",
    "remove_post",
    "set_heart",
    "set_pin",
    "update_comment",
    "update_post",
]
