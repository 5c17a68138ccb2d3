"""Finds clearly stated hobbies that the vocabulary lacks."""

from doran.voice.keywords.expressions import ExpressionIndex, Match, Word
from doran.voice.keywords.tokens import NOUN_SLOT, Token
from doran.voice.keywords.vocabulary import FREE_ID_PREFIX, is_valid_keyword_id


def find_free_mentions(
    tokens: list[Token], index: ExpressionIndex, vocabulary_mentions: list[Match]
) -> list[Match]:
    """Return the known hobbies, and the nouns that a frame such as "취미는 *" calls a hobby."""
    matches = index.find_matches(tokens)
    known = [match for match in matches if match.section == "known"]
    mentions = [
        Match(FREE_ID_PREFIX + " ".join(word.text for word in match.words), "always", match.words)
        for match in known
    ]
    blocked = [match for match in matches if match.section in ("abuse", "not_a_hobby")]
    taken_indices = {i for m in (*vocabulary_mentions, *known, *blocked) for i in m.token_indices}
    for match in matches:
        slots = [word for word in match.words if word.text == NOUN_SLOT]
        if match.section != "frame" or not slots:
            continue
        start, end = slots[0].start, slots[0].end
        is_phrase_tail = start > 0 and tokens[start - 1].tag in ("NNG", "NNP", "XPN")
        if taken_indices.isdisjoint(range(start, end)) and not is_phrase_tail:
            noun = "".join(token.form for token in tokens[start:end])
            mentions.append(Match(FREE_ID_PREFIX + noun, "always", (Word(noun, start, end),)))
    return [mention for mention in mentions if is_valid_keyword_id(mention.section)]
