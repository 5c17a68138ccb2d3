from doran.meetups.services.attendance import (
    attend_meetup,
    cancel_attendance,
    request_seat,
    withdraw_seat_request,
)
from doran.meetups.services.departures import (
    close_club,
    delete_club_data,
    dissolve_club,
    leave_club,
    remove_member,
)
from doran.meetups.services.scheduling import cancel_meetup, create_meetup, update_meetup

__all__ = [
    "attend_meetup",
    "cancel_attendance",
    "cancel_meetup",
    "close_club",
    "create_meetup",
    "delete_club_data",
    "dissolve_club",
    "leave_club",
    "remove_member",
    "request_seat",
    "update_meetup",
    "withdraw_seat_request",
]
