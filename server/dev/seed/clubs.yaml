# Fictional clubs. `members` lists nicknames by seniority; the first is the host.
# `cover` is a file in dev/assets/illustrations; without it the app shows the category's default.

- name: 북한산 느린 걸음
  category: hiking
  neighborhood_code: '1138052000' # 불광1동
  member_limit: 50
  description: |-
    정상보다 이야기가 먼저인 등산 모임이에요. 북한산 둘레길을 한 구간씩, 가장 느린 분의 걸음에 맞춰 걷습니다.

    매주 토요일 아침에 만나고, 내려와서는 함께 점심을 먹어요. 처음 오시는 분도 편한 신발만 챙겨 오세요.
  members: [수선화, 솔바람, 청산, 은하수, 봄날, 들꽃지기, 한결, 코스모스, 느티나무, 햇살가득, 목련, 너털웃음, 감나무집, 나무향, 새벽별, 사진한장, 황소걸음, 커피한잔]

- name: 통기타 사랑방
  category: hobby
  neighborhood_code: '1138051000' # 녹번동
  member_limit: 20
  description: 먼지 쌓인 기타를 다시 꺼내 보세요. 코드 세 개만 알아도 7080 노래를 같이 부를 수 있어요. 수요일 오후에 주민센터에서 모입니다.
  members: [솔바람, 보랏빛향기, 한결, 가을편지, 너털웃음, 은빛물결, 봄날, 푸른바다, 목련]

- name: 은평 사진 산책
  category: hobby
  neighborhood_code: '1138053000' # 불광2동
  member_limit: 30
  cover: autumn-maple-bridge
  description: 휴대폰 하나면 충분해요. 한 달에 두 번 골목과 고궁을 걸으며 사진을 찍고, 차 한잔하면서 서로의 사진을 봅니다.
  members: [사진한장, 은하수, 솔바람, 코스모스, 가을편지, 두바퀴, 들꽃지기, 새벽별, 초록마당, 푸른바다, 수선화]

- name: 불광천 아침 체조
  category: exercise
  neighborhood_code: '1138060000' # 응암3동
  member_limit: 40
  description: 평일 아침 일곱 시, 불광천에서 가벼운 운동으로 하루를 열어요. 스트레칭과 요가 동작을 30분 하고 천천히 걷습니다.
  members: [새벽별, 햇살가득, 두바퀴, 은빛물결, 황소걸음, 초록마당, 코스모스, 느티나무, 가을편지, 푸른바다, 한결, 커피한잔]

- name: 따뜻한 반찬 나눔
  category: volunteering
  neighborhood_code: '1138057000' # 대조동
  member_limit: 25
  description: 홀로 지내시는 이웃께 매주 반찬을 만들어 전하는 봉사 모임이에요. 요리를 못해도 괜찮아요. 포장과 배달에도 손이 필요합니다.
  members: [은빛물결, 봄날, 목련, 햇살가득, 감나무집, 한결, 수선화, 나무향]

- name: 수요 책 읽는 오후
  category: self_development
  neighborhood_code: '1138056000' # 구산동
  member_limit: 12
  description: 한 달에 한 권, 큰 글자 책으로 독서하고 이야기를 나눠요. 다 못 읽고 오셔도 환영합니다.
  members: [들꽃지기, 가을편지, 느티나무, 보랏빛향기, 나무향, 목련, 커피한잔]

- name: 연신내 맛집 동무
  category: social
  neighborhood_code: '1138055100' # 갈현1동
  member_limit: 30
  description: 혼자 가기 아쉬운 동네 맛집을 같이 다녀요. 밥값은 각자 내고, 술은 권하지 않습니다.
  members: [너털웃음, 황소걸음, 은하수, 봄날, 커피한잔, 청산, 햇살가득, 보랏빛향기, 두바퀴, 코스모스]

- name: 진관동 텃밭 이웃
  category: hobby
  neighborhood_code: '1138069000' # 진관동
  member_limit: 15
  cover: vegetable-garden
  description: 텃밭에서 상추와 고추를 함께 키워요. 겨울에는 씨앗을 나누고 봄 농사를 계획합니다.
  members: [은하수, 감나무집, 초록마당, 들꽃지기, 청산, 나무향]

- name: 은평산악회
  category: hiking
  neighborhood_code: '1138055200' # 갈현2동
  member_limit: 60
  cover: bamboo-grove
  description: 한 달에 한 번 버스를 타고 전국의 명산을 찾아가요. 왕복 네 시간쯤 걸을 수 있는 분께 알맞습니다.
  members: [청산, 황소걸음, 솔바람, 두바퀴, 느티나무, 푸른바다, 새벽별, 너털웃음, 한결]

- name: 커피 향 도란도란
  category: social
  neighborhood_code: '1138062500' # 역촌동
  member_limit: 6
  cover: coffee-on-a-table
  description: 여섯 명이 한 탁자에 둘러앉아 직접 내린 커피를 마시며 사는 이야기를 나눠요.
  members: [커피한잔, 보랏빛향기, 가을편지, 느티나무, 목련, 은빛물결]

- name: 훌쩍 기차 여행
  category: social
  neighborhood_code: '1138065000' # 수색동
  member_limit: 24
  cover: canola-field-by-the-sea
  description: 한가한 평일에 기차로 당일 여행을 다녀와요. 바다도 보고 시장 구경도 합니다.
  members: [푸른바다, 코스모스, 봄날, 사진한장, 햇살가득, 초록마당, 두바퀴]

- name: 우리 동네 역사 교실
  category: self_development
  neighborhood_code: '1138063100' # 신사1동
  member_limit: 20
  cover: hanok-roofs-at-dusk
  description: 한옥마을과 서오릉을 걸으며 역사를 배워요. 돌아가며 해설을 맡습니다.
  members: [느티나무, 나무향, 감나무집, 사진한장, 한결]
