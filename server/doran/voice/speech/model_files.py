"""Location and download of the SenseVoice model."""

from pathlib import Path
from tempfile import TemporaryDirectory

import pooch

MODEL_NAME = "sherpa-onnx-sense-voice-zh-en-ja-ko-yue-int8-2024-07-17"
ARCHIVE_SHA256 = "7d1efa2138a65b0b488df37f8b89e3d91a60676e416f515b952358d83dfd347e"
MODEL_FILE_NAME = "model.int8.onnx"
TOKENS_FILE_NAME = "tokens.txt"
REQUIRED_FILE_NAMES = (MODEL_FILE_NAME, TOKENS_FILE_NAME)

CONNECT_TIMEOUT_SECONDS = 4
READ_TIMEOUT_SECONDS = 30
CHUNK_BYTES = 1 << 16


def has_model_files(model_directory: Path) -> bool:
    return all((model_directory / name).is_file() for name in REQUIRED_FILE_NAMES)


def download_model(url: str, model_directory: Path, sha256: str = ARCHIVE_SHA256) -> None:
    """Downloads the archive at `url`, verifies `sha256` and unpacks it into `model_directory`.

    Raises OSError when the download fails and ValueError when the checksum differs. The files
    are moved into place last, so an interrupted download leaves no partial model.
    """
    model_directory.mkdir(parents=True, exist_ok=True)
    with TemporaryDirectory(dir=model_directory) as download_directory:
        pooch.retrieve(
            url,
            known_hash=f"sha256:{sha256}",
            path=download_directory,
            processor=pooch.Untar(extract_dir="."),
            downloader=pooch.HTTPDownloader(
                progressbar=True,
                chunk_size=CHUNK_BYTES,
                timeout=(CONNECT_TIMEOUT_SECONDS, READ_TIMEOUT_SECONDS),
            ),
        )
        for name in REQUIRED_FILE_NAMES:
            Path(download_directory, MODEL_NAME, name).replace(model_directory / name)
