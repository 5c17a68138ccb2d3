"""What each caller gets: `OK`, or an error code. These follow the product's rules, not the code."""

from test.contract.world import Caller

OK = "ok"
NOT_FOUND = "not_found"


def override(policy, **outcomes):
    return policy | {Caller(name): outcome for name, outcome in outcomes.items()}


EVERYONE = dict.fromkeys(Caller, OK)
# A suspended member may still read why, sign out and delete the account.
SIGNED_IN = override(EVERYONE, anonymous="unauthorized", deleted="unauthorized")
NOT_SUSPENDED = override(SIGNED_IN, suspended="account_suspended")
ACTIVE = override(NOT_SUSPENDED, onboarding="profile_not_active")

# A blocked member is never told: the blocker, and what the blocker wrote, are simply not found.
NOT_BLOCKED = override(ACTIVE, blocked=NOT_FOUND)
OTHERS_NOT_BLOCKED = override(NOT_BLOCKED, host=NOT_FOUND)

CLUB_MEMBERS = override(ACTIVE, non_member=NOT_FOUND, removed=NOT_FOUND)
CLUB_HOST = override(CLUB_MEMBERS, member="host_required", blocked="host_required")
ORGANIZER = override(CLUB_MEMBERS, member="organizer_required", blocked="organizer_required")
READERS = override(CLUB_MEMBERS, blocked=NOT_FOUND)
AUTHOR = override(READERS, member="author_only")

MATCHED_PAIR = override(CLUB_MEMBERS, blocked=NOT_FOUND)
OWNER = override(MATCHED_PAIR, member=NOT_FOUND)
