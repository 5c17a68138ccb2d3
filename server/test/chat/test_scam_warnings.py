import pytest

from doran.chat.scam_warnings import detect_scam_warning

BODIES_BY_WARNING = {
    "bank_account": [
        "농협 302-1234-5678-91 김철수",
        "여기로요 110-123-456789",
        "국민은행 123456 04 123456",
        "3333012345678 카카오뱅크예요",
        "계좌는 010-1234-5678 입니다",
        "１１０-１２３-４５６７８９",
        "My bank account is 1002 345 678901.",
        "택배 통관비는 농협 302-1234-5678-91",
        "Use account 1002-345-678901 for the booking.",
        "Use 1002-345-678901 in order to pay.",
        "I am stuck at the border: 1002-345-678901",
    ],
    "money_request": [
        "돈 좀 빌려주실 수 있나요?",
        "300만원만 보내주세요",
        "병원비가 급해서 그런데 조금만 도와주세요",
        "오늘 안으로 입금 부탁드려요",
        "송금해 주시면 바로 갚을게요",
        "오백만 원 빌릴 수 있을까요",
        "상품권 사서 핀번호 알려줘요",
        "원금 보장되는 좋은 곳이 있어요",
        "급전이 필요해요",
        "Could you lend me $500?",
        "Please send the money today",
        "I need some money for my flight",
    ],
    "link": [
        "https://example.com/a",
        "여기 눌러보세요 bit.ly/3abc",
        "www.example.kr",
        "example.com에서",
    ],
    "messenger_id": [
        "제 카톡 아이디 sunny77 이에요",
        "라인 ID 알려주세요",
        "텔레그램으로 넘어갈까요?",
        "카톡 sunny77",
        "카카오톡 친구 추가 해주세요",
        "@sunny_77 로 연락주세요",
        "Add me on WhatsApp",
    ],
    "": [
        "입장료는 5,000원이에요",
        "배추가 한 포기에 12000원이나 하더라고요",
        "집값이 1,200,000,000원이래요",
        "2027-01-11 14:00에 만나요",
        "2027.01.11 10시 국민은행 앞에서 봬요",
        "1월 15일 오후 3시 30분 어때요?",
        "제 번호는 010-1234-5678이에요",
        "식당 번호는 02-123-4567, 01012345678",
        "택배 송장번호 123456789012",
        "우체국 택배 6123456789012",
        "My order number is 123456789012.",
        "회비는 만 원이에요",
        "돈가스 사진 좀 보내주세요",
        "그 책 좀 빌려주세요",
        "아들이 용돈을 보내줬어요",
        "딸이 10만 원을 보내줘서 외식했어요",
        "젊을 때는 돈 버느라 바빴지요",
        "라인댄스 배우고 있어요",
        "온라인 아이디를 또 잊어버렸네요",
        "손주가 카톡으로 사진을 보냈어요",
        "텔레비전 보고 있어요",
        "Lunch was $12.50, see you on 2027-01-15.",
        "Please send me a photo of your garden.",
        "I waited in line for 20 minutes.Me too",
        "",
    ],
}


@pytest.mark.parametrize(
    ("body", "expected"),
    [(body, warning) for warning, bodies in BODIES_BY_WARNING.items() for body in bodies],
)
def test_detect_scam_warning(body, expected):
    assert detect_scam_warning(body) == expected
