import pytest

from test.voice.keywords.support import extract_ids, extract_sides


@pytest.mark.parametrize(
    "transcript",
    ["골프는 안 쳐요.", "요리를 하지 않아요.", "재혼할 마음은 없습니다.", "I don't golf or ski."],
)
def test_negated_activity_gives_no_keyword(transcript):
    assert extract_ids(transcript) == set()


@pytest.mark.parametrize(
    "transcript",
    [
        "낚시는 딱 질색이에요.",
        "낚시 다니는 남자는 답답해서 싫어요.",
        "춤은 몸치라 구경만 해요.",
        "I hate golf and fishing.",
        "Baseball bores me.",
    ],
)
def test_disliked_activity_gives_no_keyword(transcript):
    assert extract_ids(transcript) == set()


@pytest.mark.parametrize(
    "transcript",
    [
        "등산은 무릎 때문에 이제 못 해요.",
        "축구를 오래 했는데 다치고 나서 접었습니다.",
        "젊을 때 테니스를 쳤어요.",
        "낚시에 미쳐 살던 때도 있었지요.",
        "I used to play tennis.",
        "I played golf for years until my back went.",
        "I skied for years but I gave it up.",
    ],
)
def test_activity_given_up_gives_no_keyword(transcript):
    assert extract_ids(transcript) == set()


@pytest.mark.parametrize(
    "transcript", ["어릴 때부터 피아노를 쳤어요.", "I used to play piano daily and still do."]
)
def test_activity_continued_since_youth_counts(transcript):
    assert extract_ids(transcript) == {"piano"}


@pytest.mark.parametrize(
    "transcript",
    [
        "아들이 골프를 쳐요.",
        "골프 치는 아들이 자꾸 가자고 해요.",
        "Golf was my husband's game.",
        "우리 영감은 낚시 좋아하고 바둑 좋아하고 그랬어요.",
        "남편은 술을 안 마셨어요.",
        "My daughter loves yoga and she goes hiking too.",
    ],
)
def test_third_persons_interest_gives_no_keyword(transcript):
    assert extract_ids(transcript) == set()


@pytest.mark.parametrize(
    "transcript",
    [
        "딸이 권해서 요가를 시작했어요.",
        "남편이 떠나고 요가를 배웠어요.",
        "My son got me into yoga.",
    ],
)
def test_activity_that_a_third_person_prompted_counts(transcript):
    assert extract_ids(transcript) == {"yoga"}


@pytest.mark.parametrize(
    "transcript",
    [
        "학력이나 기타 조건은 중요해요.",
        "장기적으로 보고 있어요.",
        "차를 새로 샀어요.",
        "일곱 시에 저녁을 먹어요.",
        "부산에 자주 가요.",
        "I'm kind of shy.",
        "To be honest I am nervous.",
    ],
)
def test_homonym_gives_no_keyword(transcript):
    assert extract_ids(transcript) == set()


def test_homonyms_count_in_their_hobby_sense():
    ids = extract_ids("기타도 치고 장기도 두고 차도 마시고 시도 써요.")

    assert ids == {"guitar", "janggi", "tea", "poetry"}


@pytest.mark.parametrize("transcript", ["영어 선생이었어요.", "I was a music teacher."])
def test_former_occupation_gives_no_keyword(transcript):
    assert extract_ids(transcript) == set()


@pytest.mark.parametrize(
    "transcript", ["등산보다는 산책을 좋아해요.", "I would rather walk than run a marathon."]
)
def test_rejected_alternative_gives_no_keyword(transcript):
    assert extract_ids(transcript) == {"walking"}


@pytest.mark.parametrize("transcript", ["술 담배는 안 해요.", "I don't smoke or drink."])
def test_not_smoking_and_not_drinking_are_keywords(transcript):
    assert extract_sides(transcript) == ({"non_smoker", "non_drinker"}, set())


@pytest.mark.parametrize(
    "transcript", ["담배 피우는 분은 싫어요.", "I don't want someone who smokes."]
)
def test_rejecting_smokers_asks_for_a_non_smoker(transcript):
    assert extract_sides(transcript) == (set(), {"non_smoker"})


@pytest.mark.parametrize("transcript", ["담배 피우는 분도 괜찮아요.", "Smokers are fine too."])
def test_accepting_smokers_asks_for_no_non_smoker(transcript):
    assert extract_ids(transcript) == set()


@pytest.mark.parametrize("transcript", ["술을 좋아해요.", "저는 술도 좋아합니다."])
def test_liking_alcohol_is_social_drinking(transcript):
    assert extract_ids(transcript) == {"social_drinking"}


@pytest.mark.parametrize("transcript", ["담배는 아직 못 끊었어요.", "I'm trying to quit smoking."])
def test_failing_to_quit_is_not_non_smoking(transcript):
    assert extract_ids(transcript) == set()


@pytest.mark.parametrize(
    "transcript",
    ["커피 없이는 못 살아요.", "커피는 하루도 안 빼먹어요.", "I can't live without coffee."],
)
def test_negative_idiom_affirms_the_keyword(transcript):
    assert extract_ids(transcript) == {"coffee"}


def test_double_negation_affirms_the_keyword():
    assert extract_sides("유머 없는 분은 싫어요.") == (set(), {"humorous"})


@pytest.mark.parametrize(
    "transcript", ["수영을 하고 골프는 안 쳐요.", "I don't golf but I love swimming."]
)
def test_negation_stays_in_its_clause(transcript):
    assert extract_ids(transcript) == {"swimming"}


def test_non_drinker_is_not_also_a_social_drinker():
    assert extract_ids("I don't drink. The pub is next door.") == {"non_drinker"}
