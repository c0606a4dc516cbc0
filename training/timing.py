"""Times both models beside openai/whisper-tiny, on the same audio and one core."""

import argparse
import time
from collections.abc import Callable
from pathlib import Path
from typing import Any

import numpy as np
import torch
from transformers import WhisperFeatureExtractor, WhisperForConditionalGeneration

from .audio import RATE, Floats, read
from .exported import exported_models
from .project import WEIGHTS

_PEER = "openai/whisper-tiny"
# Whisper always pays for 30 seconds, so this length is its best case.
_SECONDS = 30


def _peer() -> Callable[[Floats], object]:
    bands = WhisperFeatureExtractor.from_pretrained(_PEER)
    model: Any = WhisperForConditionalGeneration.from_pretrained(_PEER)
    return lambda samples: model.generate(
        **bands(samples, sampling_rate=RATE, return_tensors="pt", return_attention_mask=True),
        language="ar",
        max_new_tokens=160,
    )


def _seconds(run: Callable[[Floats], object], samples: Floats) -> float:
    start = time.process_time()
    run(samples)
    return time.process_time() - start


def main() -> None:
    parser = argparse.ArgumentParser("python -m training.timing", description=__doc__)
    parser.add_argument(
        "recordings", type=Path, nargs="+", help="joined, and cut or looped to 30 s"
    )
    samples = np.concatenate([read(path) for path in parser.parse_args().recordings])
    if not len(samples):
        parser.error("none of those files is audio")
    samples = np.resize(samples, _SECONDS * RATE)
    torch.set_num_threads(1)
    for name, run in [*exported_models(WEIGHTS).items(), (_PEER, _peer())]:
        best = min(_seconds(run, samples) for _ in range(3))
        print(f"{name:20}{_SECONDS / best:6.0f}x real time")


if __name__ == "__main__":
    main()
