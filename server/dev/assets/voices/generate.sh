#!/bin/sh
# Regenerates the synthetic clips in this directory. Needs espeak-ng, flite and the server's
# virtual environment: poetry -C server run sh dev/assets/voices/generate.sh
set -eu
cd "$(dirname "$0")"

# encode_clip NAME: encodes NAME.wav as 16 kbit/s Opus and deletes it.
encode_clip() {
  python - "$1" <<'PYTHON'
import sys

import av

with av.open(f"{sys.argv[1]}.wav") as source, av.open(f"{sys.argv[1]}.ogg", "w") as target:
    stream = target.add_stream("libopus", rate=16_000, layout="mono", bit_rate=16_000)
    for frame in [*source.decode(audio=0), None]:
        target.mux(stream.encode(frame))
PYTHON
  rm "$1.wav"
}

# speak_korean NAME VARIANT TEXT
speak_korean() {
  espeak-ng -v "ko+$2" -s 140 -w "$1.wav" "$3"
  encode_clip "$1"
}

SHORT_GREETING='안녕하세요. 은평구에 살고 있어요. 이렇게 목소리로 인사드리려니 조금 쑥스럽네요. 가까운 곳에서 도란도란 이야기 나눌 분을 만나고 싶어요. 들어 주셔서 고맙습니다.'
LONG_GREETING='반갑습니다. 이 동네에서 삼십 년 넘게 살았습니다. 아이들 다 키우고 나니 이제야 제 시간이 생겼네요. 남은 날들은 좋아하는 일을 하면서 즐겁게 보내려고 합니다. 마음이 맞으면 편하게 하트 보내 주세요.'

speak_korean woman-1 f2 "$SHORT_GREETING"
speak_korean woman-2 f4 "$LONG_GREETING"
speak_korean man-1 m3 "$SHORT_GREETING"
speak_korean man-2 m1 "$LONG_GREETING"
speak_korean introduction-ko f2 '안녕하세요. 저는 주말마다 산에 다니고 텃밭도 가꿔요. 트로트를 좋아하고요. 무릎 때문에 골프는 이제 못 쳐요. 잘 웃는 분과 같이 여행 다니고 싶어요.'

flite -voice rms -o introduction-en.wav -t 'Hello, it is nice to meet you. I love hiking in the mountains every weekend. I also enjoy cooking for my friends, and I play the guitar in the evening. I want to meet someone who is kind and honest. I hope to find someone who likes to travel.'
encode_clip introduction-en
