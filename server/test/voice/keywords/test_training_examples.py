from benchmarks.support.keyword_scoring import Introduction
from training.examples import FORBIDDEN_WEIGHT, SIDE_WEIGHT, build_example


def build_english_example(transcript, required=(), optional=(), forbidden_ids=()):
    return build_example(
        Introduction("en", transcript, set(required), set(optional), set(forbidden_ids))
    )


def test_required_id_is_a_target_on_its_side():
    example = build_english_example("I want a golfer.", required=[("ideal", "golf")])

    assert example.targets == [[True, False, True]]


def test_optional_side_of_a_required_id_has_no_weight():
    example = build_english_example(
        "I want a golfer.", required=[("ideal", "golf")], optional=[("self", "golf")]
    )

    assert example.weights == [[1.0, 0.0, SIDE_WEIGHT]]


def test_forbidden_id_is_a_weighted_rejection():
    example = build_english_example("I hate golf.", forbidden_ids=["golf"])

    assert (example.targets[0][0], example.weights) == (False, [[FORBIDDEN_WEIGHT, 0.0, 0.0]])


def test_optional_id_has_no_weight():
    example = build_english_example("Golf is fine.", optional=[("self", "golf")])

    assert example.weights == [[0.0, 0.0, 0.0]]


def test_unlabelled_free_keyword_has_no_weight():
    assert build_english_example("I fly drones.").weights == [[0.0, 0.0, 0.0]]


def test_mentions_of_one_id_share_their_targets():
    assert build_english_example("Golf, yoga and golf again.").target_indices == [0, 1, 0]


def test_text_without_a_mention_is_no_example():
    assert build_english_example("Good morning.") is None
