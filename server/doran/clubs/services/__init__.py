from doran.clubs.services.clubs import archive_club, create_club, remove_cover, update_club
from doran.clubs.services.memberships import allow_rejoin, join_club, transfer_host_role

__all__ = [
    "allow_rejoin",
    "archive_club",
    "create_club",
    "join_club",
    "remove_cover",
    "transfer_host_role",
    "update_club",
]
