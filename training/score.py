"""Measures the shipped models on the reserved recordings. Choose nothing by these figures."""

import argparse
import json
from collections.abc import Iterator
from pathlib import Path
from typing import Any

import numpy as np
from rapidfuzz.distance import Levenshtein
from scipy import signal

from .align import align
from .audio import RATE, Floats, read
from .evaluate import best_guess
from .exported import Hear, exported_models
from .project import WEIGHTS, app_pronunciation
from .text import Pronunciation

_HUM_DB = {"near": 30, "room": 20, "mosque": 15}

Trial = tuple[Floats, list[int]]


class _Recordings:
    def __init__(self, folder: Path, pronunciation: Pronunciation, aligner: Hear) -> None:
        self.index = json.loads((folder / "index.json").read_text("utf-8"))
        self._folder, self._pronunciation, self._aligner = folder, pronunciation, aligner
        self._dice = np.random.default_rng(0)

    def trials(self, clips: list[Any], count: int) -> Iterator[Trial]:
        """Some of the clips, each with its text as it was read: pause forms, repeats and all."""
        for at in self._dice.permutation(len(clips))[:count]:
            samples = np.pad(self._read(clips[at]), RATE // 2)
            reading = align(self._aligner(samples), clips[at]["ayahs"], self._pronunciation)
            yield samples, [s for form in reading.forms(self._pronunciation) for s in form.sounds]

    def played_in(self, room: str, samples: Floats) -> Floats:
        wet = samples
        if room != "near":
            wet = signal.oaconvolve(wet, self._read(self._dice.choice(self.index[room])))[
                : len(wet)
            ]
        if room == "mosque":
            wet = signal.sosfilt(signal.butter(2, [180, 5000], "band", fs=RATE, output="sos"), wet)
        hum = np.resize(self._read(self._dice.choice(self.index["hum"])), len(wet))
        mixed = wet * samples.std() / wet.std() + hum * 10 ** (-_HUM_DB[room] / 20)
        return np.asarray(mixed, np.float32)

    def _read(self, clip: Any) -> Floats:
        samples = read(self._folder / clip["file"])
        return samples * np.float32(0.05 / samples.std())


def _summary(hear: Hear, trials: list[Trial]) -> str:
    errors = np.array(
        [Levenshtein.distance(said, best_guess(hear(x))[0].tolist()) for x, said in trials]
    )
    counts = np.array([len(said) for _, said in trials])
    return f"{errors.sum() / counts.sum():5.1%} wrong; median clip {np.median(errors / counts):.1%}"


def main() -> None:
    parser = argparse.ArgumentParser("python -m training.score", description=__doc__)
    parser.add_argument("recordings", type=Path, help="the folder with index.json")
    parser.add_argument("--clips", type=int, default=100, help="of masters, and of amateurs")
    options = parser.parse_args()
    models = exported_models(WEIGHTS)
    recordings = _Recordings(options.recordings, app_pronunciation(), models["listener"])

    voices = recordings.index["voices"].values()
    ayahs = [{**clip, "ayahs": [key]} for voice in voices for key, clip in voice.items()]
    masters = list(recordings.trials(ayahs, options.clips))
    sets = {
        room: [(recordings.played_in(room, x), said) for x, said in masters] for room in _HUM_DB
    }
    amateurs = [clip for clip in recordings.index["clips"] if clip["amateur"]]
    sets["amateurs"] = list(recordings.trials(amateurs, options.clips))
    for model, hear in models.items():
        for name, trials in sets.items():
            print(f"{model:9}{name:9}{_summary(hear, trials)}", flush=True)


if __name__ == "__main__":
    main()
