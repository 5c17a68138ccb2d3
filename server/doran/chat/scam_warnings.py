"""Recognizes what romance scams ask for. A match only adds a warning; it never stops a message."""

import re
import unicodedata

from doran.chat.models import ScamWarning

ACCOUNT_DIGIT_COUNTS = range(10, 17)

NUMBER_PATTERN = re.compile(r"(?<![\d,.:])\d+(?:-\d+)*(?![\d:]|,\d)")
SPACED_NUMBER_PATTERN = re.compile(r"(?<![\d,:])\d{2,}(?:[ .-]{1,3}\d{2,}){0,4}(?![\d:]|,\d)")
PHONE_PATTERN = re.compile(r"(?:0|82\W?)(?:1[016-9]|2|[3-6][1-5]|70)\W?\d{3,4}\W?\d{4}")
DATE_PATTERN = re.compile(r"20\d\d[-. ]+[01]?\d[-. ]+[0-3]?\d\b")
BANK_PATTERN = re.compile(
    r"계좌|은행|뱅크|예금주|입금|농협|신협|수협|우체국|새마을|국민|신한|토스|bank|account|iban"
)
PARCEL_PATTERN = re.compile(r"송장|택배|주문 ?번호|예약 ?번호|tracking|(?<!\bin )\border|booking")

AMOUNT = r"(?:[\d일이삼사오육칠팔구십백천만] ?[만천백억]? ?(?:원|달러)|\d ?[백천]?[만억])"
MONEY = rf"(?:(?<![가-힣])돈(?![가까독])|현금|목돈|자금|[병원술료활관]비|보증금|수수료|{AMOUNT})"
PLEASE = r" ?(?:좀 ?)?(?:해 ?)?(?:주(?![셔셨신었])|줘(?!서)|줄|주신다면|주셨으면|달라|부탁|바랍)"
ENGLISH_MONEY = r"(?:money|cash|funds|\$ ?\d|\d[\d,]* ?(?:won|dollars|usd)|gift ?cards?|bitcoin)"
MONEY_REQUEST_PATTERN = re.compile(
    "|".join(
        [
            rf"{MONEY}[^.?!\n]{{0,20}}(?:빌려|꿔|보내|부쳐|넣어|융통|마련|대신 ?내|도와){PLEASE}",
            rf"{MONEY}[^.?!\n]{{0,12}}빌릴 ?수",
            rf"(?:송금|입금|이체|결제)[을를]?{PLEASE}",
            rf"(?:상품권|기프트 ?카드)[^.?!\n]{{0,20}}(?:핀 ?번호|(?:사|보내|구매){PLEASE})",
            r"급전|급하게 ?돈|돈이 ?(?:좀 ?)?급|원금 ?보장|수익[을이]? ?보장|고수익",
            r"(?:코인|주식|저한테|여기)에? ?투자(?:하시면|하세요|해 ?보세요|해 ?주)",
            rf"\b(?:lend|loan|send|wire|transfer|buy) (?:me|us)\b[^.?!\n]{{0,20}}{ENGLISH_MONEY}",
            rf"\b(?:please|you) (?:send|wire|transfer)\b[^.?!\n]{{0,20}}{ENGLISH_MONEY}",
            rf"\b(?:borrow|i need) (?:some |a little )?{ENGLISH_MONEY}",
            r"guaranteed (?:returns?|profits?)",
        ]
    )
)

LINK_PATTERN = re.compile(
    r"https?://|www\.[a-z\d]"
    r"|[a-z\d]\.(?:com|net|org|kr|io|ly|xyz|top|vip|cc|gl|info|biz)(?![a-z])"
    r"|[a-z\d]\.[a-z]{2,6}/[a-z\d]"
)

MESSENGER = (
    r"(?:카톡|카카오톡?|(?<![가-힣])라인(?! ?댄스)|텔레그램|텔레(?!비)|위챗|왓츠앱|인스타(?:그램)?"
    r"|\b(?:kakao(?:talk)?|telegram|whatsapp|wechat|instagram))"
)
MESSENGER_ID_PATTERN = re.compile(
    "|".join(
        [
            rf"(?:{MESSENGER}|\bline) ?(?:아이디|id(?![a-z]))",
            rf"{MESSENGER}[은는이:]? ?(?:is |at )?@?[a-z][a-z_.]*[\d_]",
            rf"{MESSENGER}[으로에서]* ?(?:친구 ?)?(?:추가|친추|넘어|옮겨|옮기)",
            rf"\b(?:add|message|text|find) me on (?:{MESSENGER}|line\b)",
            r"오픈 ?(?:채팅|카?톡)|(?<![a-z\d])@[a-z][a-z\d_.]{3}",
        ]
    )
)


def detect_scam_warning(body: str) -> str:
    """Returns the most serious `ScamWarning` that `body` calls for, or ""."""
    text = unicodedata.normalize("NFKC", body).casefold()
    if contains_account_number(text):
        return ScamWarning.BANK_ACCOUNT
    if MONEY_REQUEST_PATTERN.search(text):
        return ScamWarning.MONEY_REQUEST
    if LINK_PATTERN.search(text):
        return ScamWarning.LINK
    if MESSENGER_ID_PATTERN.search(text):
        return ScamWarning.MESSENGER_ID
    return ""


def contains_account_number(text: str) -> bool:
    """Finds a run of 10 to 16 digits that is not a phone number, a date or a parcel number."""
    # The post office, 우체국, is both a bank and a carrier.
    if PARCEL_PATTERN.search(text) and not BANK_PATTERN.search(text.replace("우체국", "")):
        return False
    # Digits that spaces or dots separate count only beside the name of a bank.
    pattern = SPACED_NUMBER_PATTERN if BANK_PATTERN.search(text) else NUMBER_PATTERN
    return any(
        sum(map(str.isdigit, number)) in ACCOUNT_DIGIT_COUNTS
        and not DATE_PATTERN.match(number)
        and ("계좌" in text or not PHONE_PATTERN.fullmatch(number))
        for number in pattern.findall(text)
    )
