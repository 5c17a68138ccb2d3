"""Set operations between a viewer's keywords and each `Candidate` row, as SQL."""

from dataclasses import dataclass
from typing import Literal, Self

from django.db.models import FloatField, IntegerField
from django.db.models.expressions import RawSQL

from doran.matching.models import Candidate


@dataclass(frozen=True)
class KeywordQuery:
    """Keywords to look for in a row, in the row's own encoding."""

    bit_length: int
    bits: int
    other_self_keywords: frozenset[str] = frozenset()
    other_ideal_keywords: frozenset[str] = frozenset()

    @classmethod
    def for_self_side(cls, viewer: Candidate) -> Self:
        """Looks for all of `viewer`'s keywords among a row's self keywords."""
        bit_length = len(viewer.keyword_bits)
        self_bits, ideal_bits = split_bits(viewer.keyword_bits)
        other_keywords = frozenset(viewer.other_self_keywords + viewer.other_ideal_keywords)
        first_half_bits = (self_bits | ideal_bits) << (bit_length // 2)
        return cls(bit_length, first_half_bits, other_self_keywords=other_keywords)

    @classmethod
    def for_ideal_side(cls, viewer: Candidate) -> Self:
        """Looks for `viewer`'s self keywords among a row's ideal keywords."""
        self_bits, _ = split_bits(viewer.keyword_bits)
        other_keywords = frozenset(viewer.other_self_keywords)
        return cls(len(viewer.keyword_bits), self_bits, other_ideal_keywords=other_keywords)

    def __len__(self) -> int:
        other_count = len(self.other_self_keywords) + len(self.other_ideal_keywords)
        return self.bits.bit_count() + other_count

    def __or__(self, other: "KeywordQuery") -> "KeywordQuery":
        return KeywordQuery(
            self.bit_length,
            self.bits | other.bits,
            self.other_self_keywords | other.other_self_keywords,
            self.other_ideal_keywords | other.other_ideal_keywords,
        )

    def build_overlap(self) -> RawSQL:
        """Counts the keywords that a row has."""
        terms = [
            "bit_count(keyword_bits & %s::varbit)",
            *["(%s = ANY(other_self_keywords))::int"] * len(self.other_self_keywords),
            *["(%s = ANY(other_ideal_keywords))::int"] * len(self.other_ideal_keywords),
        ]
        mask = format(self.bits, f"0{self.bit_length}b")
        parameters = [mask, *self.other_self_keywords, *self.other_ideal_keywords]
        return RawSQL(" + ".join(terms), parameters, IntegerField())

    def build_jaccard(self, count_column: Literal["self_count", "ideal_count"]) -> RawSQL:
        """The union is never empty, since every viewer has a self keyword."""
        overlap = self.build_overlap()
        sql = f"({overlap.sql})::float8 / ({count_column} + %s - ({overlap.sql}))"
        return RawSQL(sql, [*overlap.params, len(self), *overlap.params], FloatField())


def split_bits(keyword_bits: str) -> tuple[int, int]:
    """Returns the self half and the ideal half of `Candidate.keyword_bits`."""
    half_length = len(keyword_bits) // 2
    return int(keyword_bits[:half_length], 2), int(keyword_bits[half_length:], 2)
