from doran.matching.services.likes import create_like, mark_likes_seen
from doran.matching.services.matches import (
    delete_matching_data,
    disconnect_members,
    leave_match,
)
from doran.matching.services.recommendations import (
    mark_shown,
    pass_candidate,
    prepare_recommendations,
    undo_pass,
)

__all__ = [
    "create_like",
    "delete_matching_data",
    "disconnect_members",
    "leave_match",
    "mark_likes_seen",
    "mark_shown",
    "pass_candidate",
    "prepare_recommendations",
    "undo_pass",
]
