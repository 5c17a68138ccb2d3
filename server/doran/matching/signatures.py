"""Upper bounds on shared keywords, from `CandidateSignature.bits`.

A signature has 256 bits for self keywords, then 256 for ideal keywords. A hash chooses a keyword's
bit, so free keywords and new vocabulary need no registry. Keywords that share a bit can make a
bound too high, and never too low.
"""

import hashlib
import operator
from collections import Counter
from collections.abc import Iterable
from functools import reduce

from django.db.models import Expression, Func, IntegerField, Value

SELF_OFFSET = 0
IDEAL_OFFSET = 256
SIGNATURE_LENGTH = 512


class SharedBitCount(Func):
    template = "bit_count(%(expressions)s::varbit)"
    arg_joiner = " & "
    output_field = IntegerField()


def compute_bit_index(keyword_id: str, *, offset: int) -> int:
    """Mirrors the SQL function `build_keyword_bits` of migration 0002."""
    return offset + hashlib.md5(keyword_id.encode(), usedforsecurity=False).digest()[0]


def build_overlap_bound(
    *, self_keywords: Iterable[str] = (), ideal_keywords: Iterable[str] = ()
) -> Expression:
    """Returns a bound on how many of the given keywords a row has on the side that they name."""
    keyword_counts = Counter(compute_bit_index(id, offset=SELF_OFFSET) for id in self_keywords)
    keyword_counts.update(compute_bit_index(id, offset=IDEAL_OFFSET) for id in ideal_keywords)
    # A bit that stands for n of the given keywords is in n masks, and so counts n times.
    masks = [
        "".join("1" if keyword_counts[index] > level else "0" for index in range(SIGNATURE_LENGTH))
        for level in range(max(keyword_counts.values()))
    ]
    return reduce(operator.add, [SharedBitCount("bits", Value(mask)) for mask in masks])
