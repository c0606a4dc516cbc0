"""Reads recordings, and keeps each folder of them decoded in one memory-mapped file."""

import json
import subprocess
from pathlib import Path

import numpy as np
import soundfile
import soxr
from numpy.typing import NDArray

from .errors import DataError
from .reserved import refuse_reserved

RATE = 16_000

Floats = NDArray[np.float32]
Ints = NDArray[np.int64]
Pcm = NDArray[np.int16]


def read(path: Path) -> Floats:
    """Mono samples at 16 kHz; none if the file isn't audio."""
    try:
        samples, rate = soundfile.read(path, dtype="float32", always_2d=True)
    except soundfile.LibsndfileError:
        command = ["ffmpeg", "-i", f"file:{path}", *f"-f f32le -ac 1 -ar {RATE} -nostdin -".split()]
        return np.frombuffer(subprocess.run(command, capture_output=True).stdout, np.float32).copy()
    return np.asarray(soxr.resample(np.ascontiguousarray(samples[:, 0]), rate, RATE), np.float32)


def decoded(folder: Path) -> dict[str, Pcm]:
    """Every recording in the folder by file name, each scaled to full range."""
    files = sorted(path for path in folder.iterdir() if not path.name.startswith("."))
    store, index = folder / ".decoded.pcm", folder / ".decoded.json"
    refuse_reserved(folder)
    if not index.exists() or list(json.loads(index.read_text())) != [f.name for f in files]:
        index.write_text(json.dumps(_decode(files, store)))
    if not store.stat().st_size:
        raise DataError(f"{folder} holds no audio.")
    pcm = np.asarray(np.memmap(store, np.int16, "r"))
    return {name: pcm[a:b] for name, (a, b) in json.loads(index.read_text()).items() if b > a}


def _decode(files: list[Path], store: Path) -> dict[str, tuple[int, int]]:
    spans, at = {}, 0
    with store.open("wb") as out:
        for path in files:
            refuse_reserved(path)
            samples = read(path)
            peak = np.abs(samples).max(initial=1e-6)
            out.write((samples * (32_000 / peak)).astype(np.int16).tobytes())
            spans[path.name] = (at, at + len(samples))
            at += len(samples)
    return spans
