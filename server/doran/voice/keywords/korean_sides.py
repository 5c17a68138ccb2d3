"""Decides whether each Korean clause describes the speaker or the hoped-for person."""

from doran.voice.keywords.context import Cues, Side, is_hobby
from doran.voice.keywords.korean_clauses import Clause


def assign_sides(sentences: list[list[Clause]], cues: Cues) -> dict[Clause, Side]:
    sides: dict[Clause, Side] = {}
    is_after_ideal = False
    for sentence in sentences:
        stated_sides = _find_stated_sides(sentence, cues, is_after_ideal)
        _spread_ideal_backward(sentence, stated_sides, cues)
        # A clause without a cue continues the one before it; a sentence starts with the speaker.
        side: Side = "self"
        for clause in sentence:
            side = sides[clause] = stated_sides.get(clause, side)
        is_after_ideal = side == "ideal"
    return sides


def _find_stated_sides(
    sentence: list[Clause], cues: Cues, is_after_ideal: bool
) -> dict[Clause, Side]:
    sides: dict[Clause, Side] = {}
    # In "같이 산책하고 저녁에는 영화 보고 싶어요" a time of day is no habit of the speaker.
    is_shared_plan = False
    for clause in sentence:
        start, end = clause.start, clause.end
        is_hoped = is_after_ideal or cues.find("wish desire person search", start, sentence[-1].end)
        is_judged = any(
            is_hoped or cues.find("judgement dislike", cue.end, end)
            for cue in cues.find("possible_person", start, end)
        )
        if (
            is_judged
            or cues.find("partner person wish", start, end)
            or (is_hoped and cues.find("together", start, end))
        ):
            sides[clause] = "ideal"
        elif cues.find("speaker" if is_shared_plan else "speaker habit", start, end):
            sides[clause] = "self"
        elif is_after_ideal and cues.find("requirement desire search", start, end):
            sides[clause] = "ideal"
        if clause in sides:
            is_after_ideal = sides[clause] == "ideal"
            is_shared_plan = is_after_ideal and bool(cues.find("together", start, end))
    return sides


def _spread_ideal_backward(sentence: list[Clause], sides: dict[Clause, Side], cues: Cues) -> None:
    """Give "A하고 B하는 분" to the ideal side: the cue follows the clauses that it governs."""
    for index in reversed(range(len(sentence) - 1)):
        clause, following = sentence[index : index + 2]
        if sides.get(following) != "ideal" or clause.link != "and":
            continue
        if cues.find("partner", following.start, following.start + 2) or cues.find(
            "habit", clause.start, clause.end
        ):
            continue
        if not _has_activity(clause, cues) or not _is_routine(sentence[: index + 2], sides, cues):
            sides[clause] = "ideal"


def _has_activity(clause: Clause, cues: Cues) -> bool:
    return any(map(is_hobby, cues.find_mentions(clause.start, clause.end)))


def _is_routine(clauses: list[Clause], sides: dict[Clause, Side], cues: Cues) -> bool:
    """Return whether the last clause but one still lists what the speaker does.

    It does if the last clause starts afresh, or if nothing has since the speaker was named.
    """
    *earlier_clauses, following = clauses
    if cues.find("hesitation together", following.start, following.start + 1):
        return True
    for clause in reversed(earlier_clauses):
        if clause in sides:
            return sides[clause] == "self"
        if cues.find("hesitation", clause.start, clause.start + 1):
            break
    return False
