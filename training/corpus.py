"""Turns folders of recordings into voices whose every sound is placed. Each step is cached."""

import json
from concurrent.futures import Executor
from dataclasses import dataclass
from pathlib import Path

import numpy as np
from tqdm import tqdm

from .align import Reading, align
from .audio import RATE, Ints, Pcm, decoded
from .errors import DataError
from .listener import Listener
from .revoice import UNVOICED, find_pulses
from .segment import Marked, Segmenter
from .text import BLANK, Pronunciation, keys_of, speaker_of

GROUPS = ("voices", "ordinary", "validation")
_LONGEST_SECONDS = 300


@dataclass(frozen=True)
class Clip:
    name: str
    pcm: Pcm
    pulses: Ints
    # A blank stands at both ends and between words. It has no length where they are joined.
    sounds: Ints
    edges: Ints
    period: float
    loudness: float


Voice = list[Clip]


def folders(data: Path, *groups: str) -> list[Path]:
    return sorted(path for group in groups for path in (data / group).glob("*/"))


def prepare(data: Path, listener: Listener, pronunciation: Pronunciation, pool: Executor) -> None:
    everything = folders(data, *GROUPS)
    stale = [f for f in tqdm(everything, "Aligning") if _align(f, listener, pronunciation, pool)]
    if stale:
        sample = [m for f in everything for m in _marked(f, pronunciation, 200).values()]
        segmenter = Segmenter(sample)
        jobs = pool.map(lambda folder: _segment(folder, segmenter, pronunciation), stale)
        for summary in tqdm(jobs, "Placing sounds", len(stale)):
            tqdm.write(summary)


def _align(folder: Path, listener: Listener, pronunciation: Pronunciation, pool: Executor) -> bool:
    """Aligns the recordings that are new, and says whether the folder needs segmenting."""
    path, recordings = folder / ".aligned.json", decoded(folder)
    known = json.loads(path.read_text()) if path.exists() else {}

    def reading(name: str) -> Reading:
        if name in known:
            return Reading(*known[name])
        if len(recordings[name]) > _LONGEST_SECONDS * RATE:
            return Reading([], [], np.inf, np.inf)
        return align(
            listener.hear((recordings[name] / 32768).astype(np.float32)),
            keys_of(name),
            pronunciation,
        )

    if known.keys() != recordings.keys():
        path.write_text(
            json.dumps(dict(zip(recordings, pool.map(reading, recordings), strict=True)))
        )
        (folder / ".placed.npz").unlink(missing_ok=True)
    return not (folder / ".placed.npz").exists()


def _marked(folder: Path, pronunciation: Pronunciation, seconds: float) -> dict[str, Marked]:
    master = folder.parent.name == "voices"
    recordings, marked = decoded(folder), {}
    rows = list(json.loads((folder / ".aligned.json").read_text()).items())
    for at in np.random.default_rng(0).permutation(len(rows)):
        name, reading = rows[at][0], Reading(*rows[at][1])
        if seconds > 0 and reading.matches(master):
            marked[name] = Marked.of(recordings[name], reading.forms(pronunciation), reading.marks)
            seconds -= len(recordings[name]) / RATE
    return marked


def _segment(folder: Path, segmenter: Segmenter, pronunciation: Pronunciation) -> str:
    recordings, names, arrays, measures = decoded(folder), [], [], []
    clips = _marked(folder, pronunciation, np.inf)
    if not clips:
        raise DataError(f"No recording in {folder} matches the text that its name gives.")
    segmenter = segmenter.adapted(list(clips.values())[: 100 + len(clips) // 5])
    for name, marked in clips.items():
        lengths = segmenter.lengths(marked)
        pulses = find_pulses(recordings[name])
        periods = np.diff(pulses)[np.diff(pulses) != UNVOICED]
        if lengths[marked.sounds != BLANK].all() and len(periods):
            energy = np.square(recordings[name], dtype=np.float32).sum()
            names.append(name)
            arrays += [pulses, marked.sounds, np.r_[0, lengths.cumsum()]]
            measures.append(
                [np.median(periods), (energy / lengths[marked.sounds != BLANK].sum()) ** 0.5]
            )
    sizes, flat = [len(array) for array in arrays], np.concatenate(arrays).astype(np.int32)
    np.savez(folder / ".placed.npz", names=names, sizes=sizes, flat=flat, measures=measures)
    return f"{folder.name}: kept {len(names)} of {len(recordings)} recordings"


def load_voices(folder: Path) -> list[Voice]:
    placed, recordings = np.load(folder / ".placed.npz"), decoded(folder)
    arrays = np.split(placed["flat"], placed["sizes"].cumsum())
    voices: dict[str, Voice] = {}
    for i, (name, measures) in enumerate(zip(placed["names"], placed["measures"], strict=True)):
        pulses, sounds, edges = arrays[3 * i : 3 * i + 3]
        clip = Clip(name, recordings[name], pulses, sounds, edges, *measures)
        voices.setdefault(speaker_of(name), []).append(clip)
    return list(voices.values())
