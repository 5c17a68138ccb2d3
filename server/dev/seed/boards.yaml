# Fictional posts by club. `photos` are files in dev/assets/illustrations, and `hearts` is a count.
# Each of `threads` is a comment followed by its replies, as `nickname: text`.

북한산 느린 걸음:
  - author: 수선화
    hours_ago: 2
    hearts: 12
    body: |-
      오늘 둘레길 함께해 주셔서 고맙습니다.
      한 분도 다치지 않고 잘 내려왔어요.
    photos: [autumn-maple-bridge, lotus-pond-pavilion, ginkgo-avenue, bamboo-grove, picnic-with-gimbap]
    threads:
      - - 청산: 덕분에 잘 걸었습니다. 사진이 참 곱네요.
        - 수선화: 맨 뒤에서 챙겨 주셔서 든든했어요.
      - - 봄날: 김밥 싸 오신 분 누구세요? 정말 맛있었어요.
        - 목련: 저예요. 다음에는 유부초밥 해 갈게요.
      - - 은하수: 다음 주에도 꼭 갈게요.
  - author: 청산
    hours_ago: 9
    hearts: 9
    body: 새벽에 족두리봉에 올랐습니다. 해 뜨는 걸 혼자 보기 아까워 올립니다.
    photos: [ridge-at-sunrise]
    threads:
      - - 솔바람: 와, 부지런하십니다.
      - - 코스모스: 아침부터 눈이 호강하네요.
  - author: 수선화
    hours_ago: 26
    hearts: 8
    is_pinned: true
    body: |-
      토요일 산행, 아이젠 꼭!

      그늘진 곳은 미끄러워요. 9시 30분까지 불광역 2번 출구로 오세요. 따뜻한 물과 장갑도 챙기시고요. 아이젠이 없는 분은 댓글 남겨 주시면 여분을 가져갈게요. 점심은 연서시장에서 칼국수로 하겠습니다.
    threads:
      - - 햇살가득: 저 하나 빌릴 수 있을까요?
        - 수선화: 그럼요, 챙겨 갈게요.
  - author: 은하수
    hours_ago: 52
    hearts: 5
    body: 무릎이 시원찮아서 등산 스틱을 사 볼까 해요. 가볍고 쓰기 쉬운 걸로 추천해 주실 분 계실까요?
    threads:
      - - 황소걸음: 두 개를 같이 쓰셔야 무릎이 편합니다. 토요일에 제 것 한번 써 보세요.
        - 은하수: 고맙습니다. 써 보고 살게요.
      - - 느티나무: 내려올 때 보폭을 줄이는 것도 도움이 됩니다.
  - author: 사진한장
    hours_ago: 120
    hearts: 14
    body: 지난 산행에서 찍은 사진 몇 장 올립니다. 필요하신 분은 저장해 가세요.
    photos: [snowy-pines, ridge-at-sunrise, hanok-roofs-at-dusk]
    threads:
      - - 들꽃지기: 달력에 넣어도 되겠어요.
  - author: 솔바람
    hours_ago: 200
    hearts: 7
    body: 땀 흘리고 먹는 점심이 제일입니다. 커피까지 잘 마셨습니다.
    photos: [picnic-with-gimbap, coffee-on-a-table]
  - author: 봄날
    hours_ago: 310
    hearts: 11
    body: 휴대폰을 정리하다 가을 사진을 찾았어요. 벌써 그립네요.
    photos: [cosmos-field, ginkgo-avenue, persimmon-branch, autumn-maple-bridge]
    threads:
      - - 감나무집: 저 감은 우리 집 감입니다. 허허.

통기타 사랑방:
  - author: 솔바람
    hours_ago: 5
    hearts: 6
    is_pinned: true
    body: |-
      이번 주 연습곡은 아침 이슬
      악보는 큰 글씨로 뽑아 갈게요. 기타만 들고 오세요.
    threads:
      - - 가을편지: F 코드가 아직도 안 잡혀요.
        - 솔바람: 쉽게 잡는 법을 알려 드릴게요.
  - author: 보랏빛향기
    hours_ago: 30
    hearts: 7
    body: 캠핑 가서 손주 앞에서 한 곡 쳤어요. 할머니 멋있대요.
    photos: [camping-under-stars]
    threads:
      - - 너털웃음: 최고의 관객을 두셨네요.
      - - 은빛물결: 저도 용기 내 봐야겠어요.
  - author: 한결
    hours_ago: 98
    hearts: 3
    body: 기타 줄을 새로 샀는데 한 벌이 남습니다. 필요하신 분 수요일에 드릴게요.
    threads:
      - - 푸른바다: 제가 손 들겠습니다.

은평 사진 산책:
  - author: 사진한장
    hours_ago: 60
    hearts: 6
    is_pinned: true
    body: |-
      이달의 주제는 우리 동네 골목
      한 분에 세 장씩 사진첩에 올려 주세요.
    threads:
      - - 두바퀴: 자전거 타고 한 바퀴 돌아야겠군요.
  - author: 코스모스
    hours_ago: 4
    hearts: 8
    body: 해 질 녘에 한옥마을을 걸었어요. 배운 대로 수평을 맞춰 봤는데 어떤가요?
    photos: [hanok-roofs-at-dusk, lanterns-at-night, lotus-pond-pavilion]
    threads:
      - - 사진한장: 첫 장이 아주 좋습니다. 하늘을 넉넉히 담으셨네요.
        - 코스모스: 칭찬 들으니 힘이 나요.
  - author: 은하수
    hours_ago: 140
    hearts: 9
    body: 담장 너머 감이 하도 예뻐서 한참 서 있었어요.
    photos: [persimmon-branch]
    threads:
      - - 수선화: 고향 집 생각이 나네요.

불광천 아침 체조:
  - author: 새벽별
    hours_ago: 70
    hearts: 7
    is_pinned: true
    body: |-
      추운 날은 8시에 만나요
      아침 기온이 영하 5도 아래면 한 시간 늦춥니다.
    threads:
      - - 황소걸음: 좋은 생각입니다.
  - author: 햇살가득
    hours_ago: 7
    hearts: 10
    body: 오늘로 백 일째 나왔어요. 이제 어깨가 한결 가볍습니다. 벚꽃 필 때까지 개근할게요.
    photos: [cherry-blossom-road]
    threads:
      - - 새벽별: 축하드려요! 내일 박수 쳐 드릴게요.
      - - 커피한잔: 저는 사흘째입니다. 따라갈게요.
  - author: 두바퀴
    hours_ago: 150
    hearts: 2
    body: 의자에 회색 장갑 두고 가신 분, 제가 보관하고 있습니다.
    threads:
      - - 느티나무: 제 것입니다. 고맙습니다.

따뜻한 반찬 나눔:
  - author: 은빛물결
    hours_ago: 40
    hearts: 5
    is_pinned: true
    body: |-
      목요일 반찬은 장조림과 시금치나물
      앞치마와 머릿수건을 챙겨 오세요.
    threads:
      - - 한결: 배달은 제가 맡겠습니다.
  - author: 목련
    hours_ago: 20
    hearts: 7
    body: 오늘 스물두 댁에 다녀왔어요. 3층 어르신이 고맙다며 귤을 한 봉지 쥐여 주셨답니다.
    photos: [picnic-with-gimbap, vegetable-garden]
    threads:
      - - 봄날: 이 맛에 하지요.
      - - 수선화: 다들 애쓰셨어요.

수요 책 읽는 오후:
  - author: 들꽃지기
    hours_ago: 90
    hearts: 4
    is_pinned: true
    body: |-
      이달의 책은 박완서의 호미
      구산동 도서관에 큰 글자 책이 있어요.
    threads:
      - - 나무향: 오늘 빌려 왔습니다.
  - author: 가을편지
    hours_ago: 15
    hearts: 5
    body: 한 꼭지 읽고 창밖 한 번 보고, 그러다 보니 오후가 다 갔네요. 어머니 생각이 많이 났어요.
    photos: [coffee-on-a-table]
    threads:
      - - 보랏빛향기: 저도 그랬어요. 수요일에 이야기 나눠요.

연신내 맛집 동무:
  - author: 너털웃음
    hours_ago: 3
    hearts: 6
    body: 다음 모임은 순댓국과 생선구이 가운데 어디가 좋을까요? 댓글로 알려 주세요.
    threads:
      - - 은하수: 생선구이요!
      - - 청산: 날이 추우니 순댓국에 한 표.
        - 너털웃음: 이러다 둘 다 가겠습니다.
  - author: 봄날
    hours_ago: 75
    hearts: 8
    body: 시장 안 김밥집, 여전히 맛있더라고요. 의자 자리라 무릎도 편했어요.
    photos: [picnic-with-gimbap, coffee-on-a-table]
    threads:
      - - 황소걸음: 다음엔 저도 불러 주세요.

진관동 텃밭 이웃:
  - author: 은하수
    hours_ago: 100
    hearts: 4
    is_pinned: true
    body: |-
      씨앗 나눔 합니다
      상추, 쑥갓, 아욱 씨앗이 넉넉해요. 작은 봉투만 가져오세요.
    threads:
      - - 초록마당: 저는 봉숭아 씨 가져갈게요.
  - author: 감나무집
    hours_ago: 11
    hearts: 5
    body: 처마에 걸어 둔 곶감이 잘 말랐습니다. 모임 때 맛보여 드리지요.
    photos: [persimmon-branch, vegetable-garden]
    threads:
      - - 들꽃지기: 벌써 기다려져요.
        - 감나무집: 넉넉히 가져가겠습니다.

은평산악회:
  - author: 청산
    hours_ago: 48
    hearts: 6
    is_pinned: true
    body: |-
      다음 산행은 태백산입니다
      아침 6시 30분 구파발역에서 버스가 출발합니다.
    threads:
      - - 솔바람: 창가 자리 부탁드립니다.
  - author: 황소걸음
    hours_ago: 170
    hearts: 8
    body: 열여덟 명 모두 완주했습니다. 정상에서 먹은 컵라면은 못 잊겠네요.
    photos: [snowy-pines, ridge-at-sunrise, bamboo-grove, green-tea-terraces]
    threads:
      - - 새벽별: 끌어 주셔서 끝까지 갔어요.

커피 향 도란도란:
  - author: 커피한잔
    hours_ago: 8
    hearts: 5
    body: 새 원두를 볶았어요. 신맛은 적고 고소합니다. 잠 못 드시는 분을 위해 디카페인도 준비할게요.
    photos: [coffee-on-a-table]
    threads:
      - - 목련: 호두과자는 제가 가져갈게요.
  - author: 느티나무
    hours_ago: 130
    hearts: 4
    body: 지난번에 제 이야기를 오래 들어 주셔서 고마웠습니다. 마음이 한결 가벼워졌어요.
    threads:
      - - 가을편지: 언제든지요.

훌쩍 기차 여행:
  - author: 푸른바다
    hours_ago: 55
    hearts: 5
    is_pinned: true
    body: |-
      강릉 가는 기차표, 같이 예매해요
      경로 할인을 받으실 분은 신분증을 챙겨 주세요.
    threads:
      - - 햇살가득: 예매가 어려웠는데 잘됐네요.
  - author: 사진한장
    hours_ago: 260
    hearts: 6
    body: 지난 여행 사진입니다. 등대 앞 노을이 으뜸이었지요.
    photos: [lighthouse-at-sunset, canola-field-by-the-sea, green-tea-terraces]
    threads:
      - - 코스모스: 또 가고 싶어요.

우리 동네 역사 교실:
  - author: 느티나무
    hours_ago: 34
    hearts: 4
    body: 이번에는 진관사에 갑니다. 칠성각에서 나온 태극기 이야기를 준비했어요.
    photos: [hanok-roofs-at-dusk, lotus-pond-pavilion]
    threads:
      - - 나무향: 가까이 살면서도 몰랐네요.
        - 느티나무: 들으시면 뭉클하실 겁니다.
  - author: 한결
    hours_ago: 190
    hearts: 3
    body: 첫 해설이라 떨렸는데 끝까지 들어 주셔서 고맙습니다.
    threads:
      - - 감나무집: 귀에 쏙쏙 들어왔습니다.
