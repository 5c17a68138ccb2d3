"""A generated ONNX graph with SenseVoice's interface. It tests the wiring, never the accuracy."""

import numpy as np
import onnx
from onnx import TensorProto, helper, numpy_helper

from doran.voice.speech.model_files import MODEL_FILE_NAME, TOKENS_FILE_NAME

FEATURE_SIZE = 560
TOKENS = ["<blank>", "<|tag0|>", "<|tag1|>", "<|tag2|>", "<|tag3|>", "▁등산", "▁hiking", "."]
LANGUAGE_IDS = {"auto": 0, "zh": 3, "en": 4, "yue": 7, "ja": 11, "ko": 12}
WORD_BY_LANGUAGE = {"ko": "▁등산", "en": "▁hiking"}
WITH_ITN_ID = 14
WITHOUT_ITN_ID = 15


def write_sense_voice_model(model_directory):
    """Writes a model that emits one word chosen by `language`, and "." when `text_norm` is on."""
    tag_count, frame_count = 4, 6
    # Each table holds the logits that one value of its input selects; the graph adds them.
    language_logits = np.zeros((16, frame_count, len(TOKENS)), np.float32)
    language_logits[:, range(tag_count), range(1, tag_count + 1)] = 1
    for language, word in WORD_BY_LANGUAGE.items():
        language_logits[LANGUAGE_IDS[language], tag_count, TOKENS.index(word)] = 1
    text_norm_logits = np.zeros_like(language_logits)
    text_norm_logits[WITH_ITN_ID, tag_count + 1, TOKENS.index(".")] = 1

    graph = helper.make_graph(
        nodes=[
            helper.make_node("Gather", ["language_logits", "language"], ["words"]),
            helper.make_node("Gather", ["text_norm_logits", "text_norm"], ["punctuation"]),
            helper.make_node("Add", ["words", "punctuation"], ["short_logits"]),
            # The decoder reads one frame of logits per input frame, plus the tags.
            helper.make_node("Pad", ["short_logits", "padding"], ["logits"]),
        ],
        name="sense_voice",
        inputs=[
            helper.make_tensor_value_info("x", TensorProto.FLOAT, ["N", "T", FEATURE_SIZE]),
            *(
                helper.make_tensor_value_info(name, TensorProto.INT32, ["N"])
                for name in ("x_length", "language", "text_norm")
            ),
        ],
        outputs=[helper.make_tensor_value_info("logits", TensorProto.FLOAT, ["N", None, None])],
        initializer=[
            numpy_helper.from_array(language_logits, "language_logits"),
            numpy_helper.from_array(text_norm_logits, "text_norm_logits"),
            numpy_helper.from_array(np.array([0, 0, 0, 0, 600, 0]), "padding"),
        ],
    )
    model = helper.make_model(graph, ir_version=8, opset_imports=[helper.make_opsetid("", 13)])
    metadata = {
        "model_type": "sense_voice_ctc",
        "vocab_size": len(TOKENS),
        "lfr_window_size": 7,
        "lfr_window_shift": 6,
        "normalize_samples": 0,
        "neg_mean": ",".join(["0"] * FEATURE_SIZE),
        "inv_stddev": ",".join(["1"] * FEATURE_SIZE),
        "with_itn": WITH_ITN_ID,
        "without_itn": WITHOUT_ITN_ID,
        **{f"lang_{language}": value for language, value in LANGUAGE_IDS.items()},
    }
    helper.set_model_props(model, {key: str(value) for key, value in metadata.items()})
    onnx.save(model, model_directory / MODEL_FILE_NAME)
    lines = [f"{token} {index}\n" for index, token in enumerate(TOKENS)]
    (model_directory / TOKENS_FILE_NAME).write_text("".join(lines), encoding="utf-8")
