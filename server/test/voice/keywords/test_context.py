import pytest

from test.voice.keywords.support import extract_ids, extract_sides


@pytest.mark.parametrize(
    "transcript",
    ["Opera sounds like a car alarm.", "The guitar in my closet was a gift.", "춤은 남의 일이죠."],
)
def test_subject_of_a_remark_needs_affirmation(transcript):
    assert extract_ids(transcript) == set()


@pytest.mark.parametrize(
    "transcript", ["Tennis is my game.", "Tennis keeps me young.", "테니스는 결석을 안 해요."]
)
def test_affirmed_subject_counts(transcript):
    assert extract_ids(transcript) == {"tennis"}


def test_own_possession_affirms_its_subject():
    assert extract_ids("My cats are lazy.") == {"cats"}


def test_remark_covers_a_whole_list_of_subjects():
    assert extract_ids("Bowling and archery were my passions.") == set()


def test_remark_does_not_reach_the_object_of_the_previous_verb():
    assert extract_ids("i love yoga golf bores me") == {"yoga"}


def test_fronted_object_is_denied_by_a_verb_without_an_object():
    assert extract_ids("Knitting I dropped.") == set()


def test_verb_with_its_own_object_denies_no_fronted_keyword():
    assert extract_ids("mostly knitting i dropped the other things") == {"knitting"}


@pytest.mark.parametrize(
    "transcript", ["I played badminton in Seoul.", "I played guitar every day for years."]
)
def test_simple_past_gives_no_keyword(transcript):
    assert extract_ids(transcript) == set()


def test_routine_outweighs_a_misrecognized_past_tense():
    assert extract_ids("I played guitar in the evening.") == {"guitar"}


@pytest.mark.parametrize(
    "transcript", ["Last month I played badminton.", "I quit badminton but I am back at it."]
)
def test_recent_or_resumed_activity_counts(transcript):
    assert extract_ids(transcript) == {"badminton"}


@pytest.mark.parametrize(
    "transcript",
    ["볼링을 쳤습니다. 대회에도 나갔고요. 그런데 다치고 접었습니다.", "볼링요? 관둔 지 오래예요."],
)
def test_denial_in_a_later_sentence_counts(transcript):
    assert extract_ids(transcript) == set()


@pytest.mark.parametrize(
    "transcript", ["볼링을 쳤어요. 요즘은 수영을 해요.", "볼링은 좀 쳤죠. 대신 수영을 해요."]
)
def test_replaced_activity_gives_no_keyword(transcript):
    assert extract_ids(transcript) == {"swimming"}


def test_later_denial_cancels_a_neutral_mention():
    assert extract_ids("The house is full of fishing tackle. I hate fishing.") == set()


@pytest.mark.parametrize(
    "transcript", ["골프는 싫어요. 낚시도 마찬가지예요.", "Golf is boring. So is fishing."]
)
def test_echo_repeats_a_denial(transcript):
    assert extract_ids(transcript) == set()


def test_echo_repeats_an_affirmation():
    assert extract_ids("Golf is my passion. So is fishing.") == {"golf", "fishing"}


def test_negation_continues_across_an_alternative():
    assert extract_ids("I don't spend the whole day at home or watch any soaps.") == set()


@pytest.mark.parametrize(
    "transcript",
    [
        "If you live for golf, keep scrolling.",
        "I don't want a man who loves golf.",
        "골프 치는 분은 제가 형편이 그래서 어렵습니다.",
    ],
)
def test_hobby_of_a_rejected_person_gives_no_keyword(transcript):
    assert extract_ids(transcript) == set()


@pytest.mark.parametrize(
    "transcript",
    ["A man with no sense of humor would bore me.", "I couldn't date a man who isn't funny."],
)
def test_trait_that_a_rejected_person_lacks_is_ideal(transcript):
    assert extract_sides(transcript) == (set(), {"humorous"})


@pytest.mark.parametrize(
    "transcript",
    ["I never turn down a coffee.", "I am rarely without a coffee.", "커피는 포기 못 해요."],
)
def test_idiom_of_two_negatives_affirms(transcript):
    assert extract_ids(transcript) == {"coffee"}


@pytest.mark.parametrize(
    "transcript",
    ["I exercise caution.", "I'm swimming in bills.", "고양이 손이라도 빌리고 싶어요."],
)
def test_figure_of_speech_gives_no_keyword(transcript):
    assert extract_ids(transcript) == set()


def test_expression_that_extends_an_exception_counts():
    assert extract_ids("I love swimming in the lake.") == {"swimming"}


@pytest.mark.parametrize("transcript", ["조합장이에요.", "그리움이 많아요.", "친목회가 있어요."])
def test_tail_of_a_three_syllable_noun_gives_no_keyword(transcript):
    assert extract_ids(transcript) == set()


@pytest.mark.parametrize(
    "transcript",
    ["요가 잘하게 생겼다는데 글쎄요.", "요가를 배울까 했는데 바빴어요.", "요가는 딸만 다녀요."],
)
def test_assumed_intended_or_delegated_activity_gives_no_keyword(transcript):
    assert extract_ids(transcript) == set()


def test_trait_that_friends_observe_is_the_speakers():
    assert extract_sides("친구들이 배꼽을 잡아요.") == ({"humorous"}, set())


def test_topic_particle_is_not_read_as_a_modifier_of_a_person():
    assert extract_sides("낚시는 친구 따라 매주 가요.") == ({"fishing"}, set())


@pytest.mark.parametrize(
    "transcript",
    ["Be honest.", "He is honest.", "An honest nature above all is what I hope for."],
)
def test_english_wish_without_a_person_noun_is_ideal(transcript):
    assert extract_sides(transcript) == (set(), {"honest"})


def test_expression_does_not_skip_the_english_subject():
    assert extract_sides("im a swimmer i want a man who bakes") == ({"swimming"}, {"baking"})


def test_chungcheong_particle_ends_a_sentence():
    sides = extract_sides("술은 못 해유 느긋한 분이면 좋겠어유")

    assert sides == ({"non_drinker"}, {"easygoing"})
