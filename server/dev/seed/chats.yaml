# Fictional conversations. A line is [sender, text], or [sender, {photo or voice: asset name}].
# `unread` counts the last lines that only their sender has seen.
- pair: [은하수, 솔바람]
  hours_ago: 0.2
  unread: 2
  lines:
    - [솔바람, "목소리가 참 편안하시네요.\n북한산 자주 가세요?"]
    - [은하수, { voice: woman-1 }]
    - [솔바람, { photo: ridge-at-sunrise }]
    - [솔바람, 지난주 정상이에요]
    - [은하수, "어머나, 그림 같아요. 토요일에 같이 걸어요!"]
    - [솔바람, 좋지요.]
    - [솔바람, '불광역에서 9시에 뵐까요?']
- pair: [청산, 수선화]
  hours_ago: 20
  unread: 1
  lines:
    - [청산, 안녕하세요. 소개 잘 들었습니다.]
    - [수선화, 반가워요. 산을 참 좋아하시나 봐요.]
    - [청산, 산 소식은 www.example.com 에서 보고 있어요.]
- club: 북한산 느린 걸음
  hours_ago: 1
  unread: 3
  lines:
    - [수선화, 이번 주에도 천천히 걸어요. 길이 미끄러우니 아이젠 챙겨 오세요.]
    - [은하수, "네, 따뜻한 차는 제가 가져갈게요."]
    - [청산, { photo: snowy-pines }]
    - [청산, 오늘 아침 둘레길이에요.]
    - [봄날, 눈꽃이 참 곱네요!]
- club: 진관동 텃밭 이웃
  hours_ago: 26
  lines:
    - [감나무집, { photo: persimmon-branch }]
    - [감나무집, 곶감이 잘 말랐어요. 다음에 나눠 드릴게요.]
    - [은하수, 고맙습니다. 벌써 기다려져요.]
- club: 은평 사진 산책
  hours_ago: 70
  lines:
    - [사진한장, 한옥마을은 해 질 무렵이 제일 좋아요.]
    - [코스모스, { photo: hanok-roofs-at-dusk }]
    - [솔바람, 지붕 선이 참 멋집니다.]
- club: 통기타 사랑방
  hours_ago: 5
  unread: 1
  lines:
    - [솔바람, '다음 연습곡은 무엇이 좋을까요?']
    - [가을편지, 천천히 칠 수 있는 곡이면 좋겠어요.]
