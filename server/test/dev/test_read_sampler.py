from benchmarks.load.protocol import (
    BASELINE,
    WARM_UP_SECONDS,
    Account,
    Log,
    Plan,
    Sample,
    is_read,
    load_routes,
)
from benchmarks.load.sampler import BASELINE_SAMPLE_FACTOR, ReadSampler

ACCOUNT = Account(user_id="member", access_token="token")
READ_NAMES = list(filter(is_read, load_routes()))
BASELINE_NAMES = [BASELINE] * BASELINE_SAMPLE_FACTOR


def build_sample(name, *, started_at=WARM_UP_SECONDS):
    return Sample(name, started_at, seconds=0.01, status=200, user_id=ACCOUNT.user_id)


def create_sampler(names):
    """Returns a sampler that requires one sample of each read, and has one for each of `names`."""
    plan = Plan([ACCOUNT], b"", b"", think_seconds=0, min_sample_count=1)
    return ReadSampler(plan, Log([build_sample("getMe", started_at=0), *map(build_sample, names)]))


def test_the_rarest_read_is_repeated():
    sampler = create_sampler(["listChats", "listChats", "listPosts", "createLike"])

    assert sampler.choose_read() == (ACCOUNT, build_sample("listPosts"))


def test_a_run_with_every_read_is_complete():
    assert create_sampler([*READ_NAMES, *BASELINE_NAMES]).is_complete()


def test_a_sample_from_the_warm_up_does_not_count():
    names = [name for name in READ_NAMES if name != "getMe"]

    assert not create_sampler([*names, *BASELINE_NAMES]).is_complete()


def test_the_baseline_needs_more_samples_than_a_read():
    assert not create_sampler([*READ_NAMES, BASELINE]).is_complete()
