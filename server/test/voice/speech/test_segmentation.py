from itertools import pairwise

import numpy as np
from hypothesis import given, settings
from hypothesis import strategies as st

from doran.voice.speech.segmentation import (
    MAX_SEGMENT_FRAMES,
    PADDING_FRAMES,
    FrameRange,
    find_speech_regions,
    plan_segments,
)


def build_probabilities(*runs):
    """Each run is (probability, frame_count)."""
    return np.concatenate([np.full(frame_count, value) for value, frame_count in runs])


def plan_runs(*runs):
    probabilities = build_probabilities(*runs)
    return plan_segments(find_speech_regions(probabilities), probabilities)


def test_region_continues_through_a_dip_above_the_offset_threshold():
    probabilities = build_probabilities((0, 10), (0.9, 10), (0.4, 10), (0.9, 10), (0, 10))

    assert find_speech_regions(probabilities) == [FrameRange(10, 40)]


def test_run_below_the_onset_threshold_is_not_speech():
    assert find_speech_regions(build_probabilities((0.45, 100))) == []


def test_click_is_not_speech():
    assert find_speech_regions(build_probabilities((0, 10), (1, 2), (0, 10))) == []


def test_segment_keeps_a_margin_around_speech():
    segments = plan_runs((0, 100), (1, 100), (0, 100))

    assert segments == [FrameRange(100 - PADDING_FRAMES, 200 + PADDING_FRAMES)]


def test_sentences_are_divided_in_the_middle_of_their_pause():
    assert plan_runs((1, 200), (0, 20), (1, 200)) == [FrameRange(0, 210), FrameRange(210, 420)]


def test_short_phrase_stays_with_the_following_sentence():
    assert plan_runs((1, 30), (0, 30), (1, 200)) == [FrameRange(0, 260)]


def test_long_pause_is_left_out():
    first, second = plan_runs((1, 30), (0, 300), (1, 200))

    assert second.start - first.end == 300 - 2 * PADDING_FRAMES


def test_long_sentence_is_cut_at_its_clearest_pause():
    first, _ = plan_runs((1, 300), (0, 2), (1, 300), (0, 8), (1, 600))

    assert 602 <= first.end < 610


RUNS = st.lists(
    st.tuples(st.sampled_from([0.0, 0.4, 1.0]), st.integers(1, 1500)), min_size=1, max_size=12
)


@settings(derandomize=True, max_examples=100, deadline=None)
@given(RUNS)
def test_segments_are_disjoint_and_within_the_maximum_length(runs):
    segments = plan_runs(*runs)

    assert all(0 < segment.frame_count <= MAX_SEGMENT_FRAMES for segment in segments)
    assert all(first.end <= second.start for first, second in pairwise(segments))


@settings(derandomize=True, max_examples=100, deadline=None)
@given(RUNS)
def test_segments_cover_every_frame_of_speech(runs):
    regions = find_speech_regions(build_probabilities(*runs))

    speech_frames = {frame for region in regions for frame in range(*region)}
    assert speech_frames <= {frame for segment in plan_runs(*runs) for frame in range(*segment)}
