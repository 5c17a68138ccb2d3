# Fictional members. Each introduction goes through the real keyword extractor when it is seeded.
# `neighborhood` is a name in 은평구; `portrait` is a file in dev/assets/portraits.
# A member with `is_in_review` has not confirmed the keywords yet.

- kakao_id: '1001'
  nickname: 은하수
  gender: female
  birth_year: 1964
  neighborhood: 불광1동
  portrait: woman-02
  introduction: 안녕하세요. 저는 주말마다 북한산에 등산을 가고 여행 다니는 걸 참 좋아해요. 요즘은 사진도 배우고 있고 텃밭도 조금 가꿔요. 다정하고 유머 있는 분이면 좋겠어요. 같이 맛집 다니실 분을 만나고 싶어요.

- kakao_id: '1002'
  nickname: 솔바람
  gender: male
  birth_year: 1961
  neighborhood: 녹번동
  portrait: man-05
  introduction: 반갑습니다. 학교에서 삼십 년 일하고 은퇴했습니다. 등산을 좋아하고 산에 가면 사진을 찍습니다. 저녁에는 기타를 칩니다. 담배는 안 피웁니다. 밝은 분이면 좋겠고 함께 여행 다닐 분을 찾습니다.

- kakao_id: '1003'
  nickname: 수선화
  gender: female
  birth_year: 1967
  neighborhood: 갈현1동
  portrait: woman-05
  introduction: 저는 꽃을 좋아하고 수채화 그리는 게 취미예요. 아침마다 불광천에서 산책을 하고 여행도 좋아해요. 같이 전시회 보러 다닐 친구를 만나고 싶어요.

- kakao_id: '1004'
  nickname: 봄날
  gender: female
  birth_year: 1965
  neighborhood: 불광1동
  portrait: woman-01
  introduction: 안녕하세요. 주말마다 산에 다니고 여행을 좋아해요. 구립 합창단에서 십 년째 활동하고 있어요. 제 이야기를 잘 들어주고 배려심 있는 분이면 좋겠어요.

- kakao_id: '1005'
  nickname: 청산
  gender: male
  birth_year: 1958
  neighborhood: 진관동
  portrait: man-07
  introduction: 등산을 사십 년 했습니다. 요즘은 둘레길도 자주 걷고 캠핑도 다닙니다. 유머가 있다는 말을 많이 듣습니다. 활동적이고 여행 좋아하는 분을 만나고 싶습니다.

- kakao_id: '1006'
  nickname: 들꽃지기
  gender: female
  birth_year: 1960
  neighborhood: 구산동
  portrait: woman-03
  introduction: 텃밭 가꾸는 재미로 살아요. 꽃을 좋아해서 들에 나가 사진을 찍고요. 복지관에서 봉사도 해요. 성실하고 자연을 좋아하는 분이면 좋겠어요.

- kakao_id: '1007'
  nickname: 한결
  gender: male
  birth_year: 1963
  neighborhood: 대조동
  portrait: man-02
  introduction: 저는 요리하는 걸 좋아하고 맛집 찾아다니는 게 낙입니다. 여행도 자주 가고 커피를 직접 내려 마십니다. 다정한 편입니다. 대화가 잘 통하는 인생 동반자를 만나고 싶습니다.

- kakao_id: '1008'
  nickname: 코스모스
  gender: female
  birth_year: 1970
  neighborhood: 응암1동
  portrait: woman-11
  introduction: 요가를 오 년째 하고 있어요. 책 읽는 걸 좋아하고 쉬는 날에는 카페에 가요. 영화도 자주 봐요. 차분하고 담배 안 피우는 분이면 좋겠어요.

- kakao_id: '1009'
  nickname: 느티나무
  gender: male
  birth_year: 1954
  neighborhood: 역촌동
  portrait: man-03
  introduction: 서예를 이십 년 했고 바둑도 좋아합니다. 역사 공부가 재미있습니다. 술은 입에도 못 댑니다. 같이 산책하면서 말벗이 되어 주실 분을 찾습니다.

- kakao_id: '1010'
  nickname: 햇살가득
  gender: female
  birth_year: 1968
  neighborhood: 신사1동
  portrait: woman-06
  introduction: 저는 밝은 성격이고 노래 부르는 걸 좋아해요. 트로트를 제일 좋아하고 라인댄스도 배워요. 유머 있고 긍정적인 분을 만나고 싶어요.

- kakao_id: '1011'
  nickname: 푸른바다
  gender: male
  birth_year: 1966
  neighborhood: 수색동
  portrait: man-01
  introduction: 바다를 좋아해서 틈만 나면 낚시를 갑니다. 드라이브도 좋아하고 여행도 자주 갑니다. 편안하고 솔직한 분이면 좋겠습니다. 같이 맛집 다니고 싶습니다.

- kakao_id: '1012'
  nickname: 목련
  gender: female
  birth_year: 1956
  neighborhood: 불광2동
  portrait: woman-07
  introduction: 주일마다 성당에 나가고 봉사도 다녀요. 집에서는 뜨개질을 하면서 클래식을 들어요. 예의 바르고 진솔한 친구를 만나고 싶어요.

- kakao_id: '1013'
  nickname: 두바퀴
  gender: male
  birth_year: 1971
  neighborhood: 증산동
  portrait: man-06
  introduction: 주말마다 한강에서 자전거를 탑니다. 수영도 하고 캠핑도 좋아합니다. 담배는 안 피웁니다. 같이 운동할 수 있는 긍정적인 분을 만나고 싶습니다.

- kakao_id: '1014'
  nickname: 보랏빛향기
  gender: female
  birth_year: 1972
  neighborhood: 녹번동
  portrait: woman-04
  introduction: 공연 보러 다니는 걸 좋아하고 피아노를 다시 배우고 있어요. 와인도 좋아하고 여행도 좋아해요. 낭만적이고 다정한 분이면 좋겠어요.

- kakao_id: '1015'
  nickname: 너털웃음
  gender: male
  birth_year: 1957
  neighborhood: 갈현2동
  portrait: man-08
  introduction: 은퇴하고 나서 파크골프에 푹 빠졌습니다. 색소폰도 불고 트로트도 좋아합니다. 유머 하나는 자신 있습니다. 잘 웃는 분과 친구가 되고 싶습니다.

- kakao_id: '1016'
  nickname: 감나무집
  gender: female
  birth_year: 1952
  neighborhood: 진관동
  portrait: woman-10
  introduction: 요리하는 걸 좋아하고 마당에 텃밭을 가꿔요. 절에 다니고 저녁마다 산책을 해요. 같이 온천 다니실 편안한 친구를 만나고 싶어요.

- kakao_id: '1017'
  nickname: 나무향
  gender: male
  birth_year: 1962
  neighborhood: 구산동
  portrait: man-04
  introduction: 목공을 배워서 의자도 만들고 책장도 만듭니다. 텃밭 농사도 짓고 강아지를 키웁니다. 나중에 전원생활을 함께할 따뜻한 분을 만나고 싶습니다.

- kakao_id: '1018'
  nickname: 가을편지
  gender: female
  birth_year: 1959
  neighborhood: 응암2동
  portrait: woman-09
  introduction: 독서를 좋아하고 글쓰기 교실에 다녀요. 둘레길 걷는 것도 좋아하고 차 마시는 시간을 즐겨요. 지적이고 대화가 잘 통하는 분이면 좋겠어요.

- kakao_id: '1019'
  nickname: 새벽별
  gender: male
  birth_year: 1969
  neighborhood: 응암3동
  portrait: man-09
  introduction: 아침 일찍 일어나서 달리기를 합니다. 배드민턴도 치고 한 달에 두 번은 등산을 갑니다. 책임감이 강한 편입니다. 건강하고 밝은 분을 만나고 싶습니다.

- kakao_id: '1020'
  nickname: 초록마당
  gender: female
  birth_year: 1963
  neighborhood: 신사2동
  portrait: woman-08
  introduction: 화초 키우는 걸 좋아하고 고양이 두 마리를 키워요. 베이킹이 취미고 수영도 다녀요. 배려심 있고 깔끔한 분이면 좋겠어요. 같이 여행도 가고 싶어요.

- kakao_id: '1021'
  nickname: 사진한장
  gender: male
  birth_year: 1960
  neighborhood: 불광2동
  portrait: man-10
  introduction: 사진 찍는 게 취미라 전국으로 여행을 다닙니다. 전시회도 자주 가고 재즈를 즐겨 듣습니다. 같이 둘레길 걸을 차분한 분을 찾습니다.

- kakao_id: '1022'
  nickname: 은빛물결
  gender: female
  birth_year: 1955
  neighborhood: 대조동
  portrait: woman-12
  introduction: 복지관에서 탁구를 치고 우쿨렐레를 배워요. 영어 공부도 하고 있어요. 긍정적인 성격이에요. 같이 영화 보러 다닐 친구가 있으면 좋겠어요.

- kakao_id: '1023'
  nickname: 황소걸음
  gender: male
  birth_year: 1951
  neighborhood: 갈현1동
  portrait: man-11
  introduction: 매일 산책을 하고 게이트볼을 칩니다. 하모니카를 불고 교회에서 봉사도 합니다. 마음이 따뜻하고 검소한 말벗을 만나고 싶습니다.

- kakao_id: '1024'
  nickname: 커피한잔
  gender: male
  birth_year: 1973
  neighborhood: 역촌동
  portrait: man-12
  introduction: 커피를 좋아하고 주말에는 영화를 봅니다. 독서도 좋아하고 요즘은 분재를 배우고 있습니다. 같이 공연 보러 다닐 솔직한 분을 만나고 싶습니다.

- kakao_id: '1025'
  nickname: 진달래
  gender: female
  birth_year: 1966
  neighborhood: 불광2동
  portrait: woman-06
  is_in_review: true
  introduction: 안녕하세요. 저는 주말마다 산에 다니고 텃밭도 가꿔요. 트로트를 좋아하고요. 무릎 때문에 골프는 이제 못 쳐요. 잘 웃는 분과 같이 여행 다니고 싶어요.
