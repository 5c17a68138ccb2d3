"""Demo data for development. Each module named here has a `seed()` function."""

SEED_MODULE_NAMES: list[str] = [
    "members",
    "likes",
    "clubs",
    "meetups",
    "albums",
    "boards",
    "chats",
    "safety",
]
