# Fictional meetups by club. `days` counts from today; `time` is Korean time.
# The creator is the host unless named. `attendees` is how many of the club's members attend,
# taken by seniority after skipping `skip` of them.

북한산 느린 걸음:
  - { kind: regular, title: 둘레길 8구간 걷기, days: 5, time: '09:30', place: 불광역 2번 출구, pin: [37.6105, 126.9298], cost: 5000, capacity: 12, attendees: 8, skip: 4 }
  - { kind: impromptu, creator: 청산, title: 칼국수 점심, days: 9, time: '12:00', place: 연서시장 입구, pin: [37.6196, 126.9215], cost: 9000, capacity: 4, attendees: 4, skip: 5 }
  - { kind: regular, title: 진관사 숲길 걷기, days: 12, time: '10:00', place: 은평한옥마을 정류장, pin: [37.6405, 126.9385], cost: 0, capacity: 15, attendees: 6 }
  - { kind: impromptu, creator: 솔바람, title: 족두리봉 해맞이, days: 14, time: '06:30', place: 독바위역 1번 출구, pin: [37.6184, 126.933], cost: 0, capacity: 6, attendees: 3, is_cancelled: true }
  - { kind: regular, title: 둘레길 7구간 걷기, days: -2, time: '09:30', place: 탕춘대성 암문, pin: [37.6087, 126.9493], cost: 5000, capacity: 12, attendees: 11 }
  - { kind: impromptu, creator: 봄날, title: 떡국 한 그릇, days: -9, time: '11:30', place: 대조시장, cost: 8000, capacity: 8, attendees: 7, skip: 2 }

통기타 사랑방:
  - { kind: regular, title: 김광석 노래 연습, days: 2, time: '14:00', place: 녹번동 주민센터 3층, pin: [37.6028, 126.9292], cost: 0, capacity: 15, attendees: 7 }

은평 사진 산책:
  - { kind: regular, title: 한옥마을 골목 출사, days: 3, time: '10:30', place: 은평역사한옥박물관 앞, pin: [37.6402, 126.938], cost: 3000, capacity: 10, attendees: 6 }
  - { kind: regular, title: 창덕궁 후원 출사, days: -16, time: '10:00', place: 돈화문 앞, pin: [37.5778, 126.9899], cost: 8000, capacity: 10, attendees: 9 }

불광천 아침 체조:
  - { kind: regular, title: 아침 체조와 걷기, days: 1, time: '07:00', place: 응암역 4번 출구, pin: [37.5986, 126.9156], cost: 0, capacity: 40, attendees: 10 }

따뜻한 반찬 나눔:
  - { kind: regular, title: 이번 주 반찬 만들기, days: 4, time: '10:00', place: 대조동 공유 부엌, pin: [37.6141, 126.9208], cost: 0, capacity: 10, attendees: 6 }

연신내 맛집 동무:
  - { kind: impromptu, creator: 은하수, title: 감자국 먹으러 가요, days: 7, time: '18:00', place: 응암동 감자국 거리, pin: [37.5953, 126.9181], cost: 12000, capacity: 6, attendees: 5 }

진관동 텃밭 이웃:
  - { kind: regular, title: 씨앗 나눔, days: -6, time: '14:00', place: 향림도시농업체험원, pin: [37.6266, 126.9325], cost: 0, capacity: 10, attendees: 5 }
