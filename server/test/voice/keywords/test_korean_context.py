import re

import pytest

from test.voice.keywords.support import extract_ids

EXCLUDED_CASES = {
    "topic_with_setback": (
        "텃밭은 허리가 아파서 올해부터 이웃한테 넘겼어요.",
        "vegetable_gardening",
    ),
    "topic_with_final_negation": ("봉사는 마음만 있고 아직 실천을 못 했어요.", "volunteering"),
    "topic_with_restriction": ("술자리는 가도 안주만 축내요.", "social_drinking"),
    "phrase_topic": ("사진 찍는 건 쑥스러워서 늘 피해요.", "photography"),
    "relationship_topic": ("연애는 이 나이에 쑥스럽고 그냥 말벗이면 돼요.", "dating"),
    "interruption": ("귀농했다가 삼 년 만에 다시 서울로 올라왔어요.", "country_life"),
    "unfulfilled_wish": ("강아지를 키우고 싶지만 집주인이 반대해요.", "dogs"),
    "transition_with_setback": ("조기 축구 나가다가 십자인대가 나갔어요.", "soccer"),
    "failure": ("주식으로 퇴직금을 반이나 까먹고 정신 차렸어요.", "investing"),
    "inability": ("화분을 선물 받으면 한 달을 못 넘겨요.", "houseplants"),
    "disclaimer": ("집에 피아노가 있긴 한데 저는 도레미도 몰라요.", "piano"),
    "contrast_with_speaker": ("친정은 불교 집안인데 저는 성당에 다녀요.", "buddhist"),
    "former_trait": ("젊을 땐 활동적이었는데 지금은 집순이예요.", "active"),
    "apparent_trait": ("겉으로는 사교적으로 보여도 혼자 있는 게 편해요.", "sociable"),
    "person_without_welcome": ("골프 얘기만 하는 분은 하품이 나요.", "golf"),
    "excessive_trait": ("너무 똑똑한 분은 제가 주눅이 들어요.", "intellectual"),
    "person_exclusion": ("주말마다 낚시 가서 집 비우는 분만 아니면 돼요.", "fishing"),
    "relapse": ("담배는 몇 번 끊었다가 다시 피워요.", "non_smoker"),
    "past_workplace": ("봉제 공장에서 미싱을 삼십 년 밟았어요.", "sewing"),
    "employment": ("골프장에서 캐디로 십 년 일했어요.", "golf"),
    "own_business": ("카페를 하다가 코로나 때 문 닫았어요.", "cafes"),
    "omitted_third_person": ("남편은 산을 좋아했어요. 백두대간 종주도 했고요.", "hiking"),
    "third_person_in_expression": ("벽에 걸린 그림은 아내가 그린 거예요.", "painting"),
    "third_person_retrospective": ("아내가 치던 피아노가 거실에 있어요.", "piano"),
    "bequest": ("영감이 남긴 낚싯대가 아직 베란다에 있어요.", "fishing"),
    "comparison": ("결혼이라는 틀보다는 각자 집에 사는 분이 좋아요.", "remarriage"),
    "switch": ("배드민턴을 십오 년 쳤어요. 그러다 수영으로 바꿨어요.", "badminton"),
    "trait_topic": ("다정한 말은 낯간지러워서 못 하는 남자입니다.", "kind"),
    "person_comparison": ("모임 많고 사교적인 분보다 집을 좋아하는 분이 좋아요.", "sociable"),
    "no_intention": ("다시 결혼해서 누구 밥 차려 줄 생각은 없어요.", "remarriage"),
    "absence": ("혼인 신고 없이 편하게 만나요.", "remarriage"),
}
RETAINED_CASES = {
    "recovery": ("요가는 허리가 아파서 시작했어요.", "yoga"),
    "concession": ("등산은 힘들어도 매주 가요.", "hiking"),
    "beginner_complaint": ("요새 우쿨렐레도 시작했는데 손가락이 아프네요.", "ukulele"),
    "continued_past": ("골프는 십 년 쳤는데 아직도 백돌이예요.", "golf"),
    "new_topic": ("탁구는 일주일에 두 번 담배는 안 배웠어요.", "table_tennis"),
    "welcomed_person": ("등산 좋아하시는 분은 연락 주세요.", "hiking"),
    "welcomed_excess": ("저는 너무 다정한 분이 좋아요.", "kind"),
    "declined_absence": ("유머 없는 사람하고는 하루도 못 살아요.", "humorous"),
    "indispensable": ("커피 없이는 못 살아요.", "coffee"),
}


def extract_id_sets(transcript):
    """Return the ids of `transcript` as written and without punctuation or spaces."""
    return [extract_ids(text) for text in (transcript, re.sub(r"\W", "", transcript))]


@pytest.mark.parametrize(("transcript", "keyword_id"), EXCLUDED_CASES.values(), ids=EXCLUDED_CASES)
def test_unfavorable_context_excludes_keyword(transcript, keyword_id):
    assert all(keyword_id not in ids for ids in extract_id_sets(transcript))


@pytest.mark.parametrize(("transcript", "keyword_id"), RETAINED_CASES.values(), ids=RETAINED_CASES)
def test_favorable_context_retains_keyword(transcript, keyword_id):
    assert all(keyword_id in ids for ids in extract_id_sets(transcript))
