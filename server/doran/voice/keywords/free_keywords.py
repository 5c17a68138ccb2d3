"""Finds clearly stated hobbies that the vocabulary lacks."""

from collections.abc import Callable

from doran.voice.keywords.expressions import Match, Word
from doran.voice.keywords.tokens import NOUN_SLOT, Token
from doran.voice.keywords.vocabulary import FREE_ID_PREFIX, is_valid_keyword_id

_NOUN_TAGS = ("NNG", "NNP", "XPN")


def find_free_mentions(
    tokens: list[Token], matches: list[Match], is_common_noun: Callable[[str], bool]
) -> list[Match]:
    """Return the known hobbies, and the nouns that a frame such as "취미는 *" calls a hobby.

    `matches` holds those of free_keywords.ini and of the vocabulary. A noun is refused if it
    overlaps any match but a frame, which excludes vocabulary keywords, abuse and non-hobbies.
    """
    mentions = [
        Match(FREE_ID_PREFIX + " ".join(word.text for word in match.words), "always", match.words)
        for match in matches
        if match.section == "known"
    ]
    taken_indices = {
        i for match in matches if match.section != "frame" for i in match.token_indices
    }
    neutral_ends = {match.end for match in matches if match.section == "not_a_hobby"}
    slots = (word for match in matches if match.section == "frame" for word in match.words)
    for slot in (word for word in slots if word.text == NOUN_SLOT):
        noun = "".join(token.form for token in tokens[slot.start : slot.end])
        # The last noun of a name or of an abusive phrase is no hobby, but that of "요즘 펜싱" is.
        is_after_noun = slot.start > 0 and tokens[slot.start - 1].tag in _NOUN_TAGS
        is_phrase_tail = is_after_noun and slot.start not in neutral_ends
        is_taken = not taken_indices.isdisjoint(range(slot.start, slot.end))
        if not is_phrase_tail and not is_taken and is_common_noun(noun):
            word = Word(noun, slot.start, slot.end)
            mentions.append(Match(FREE_ID_PREFIX + noun, "always", (word,)))
    return [mention for mention in mentions if is_valid_keyword_id(mention.section)]
