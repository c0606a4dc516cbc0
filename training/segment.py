"""Finds where each sound starts and ends.

The listener marks a sound once, and late. Cutting speech up and holding the listener to a delay
both need true edges, so a small classifier that sees only 65 ms learns them from those marks.
"""

import copy
from dataclasses import dataclass

import numba
import numpy as np
import torch
from torch import nn
from torch.nn import functional

from .audio import Floats, Ints, Pcm
from .features import FRAME, HOP, NARROW, NARROW_BANK, spectrum
from .text import BLANK, SOUND_COUNT, Form, to_sounds

# The listener's mark comes this many hops after the middle of a sound.
_LAG = 5
_LEEWAY = 25
_SLACK = 6
_STRAY_COST = 0.6
_SHORTEST = 3
_SHORTEST_SILENCE = 14
_UNKNOWN = -1
# In 65 ms a long vowel is a short one.
_CLASS = np.arange(SOUND_COUNT)
_CLASS[list(to_sounds("AIU"))] = list(to_sounds("aiu"))


@dataclass
class Marked:
    """A recording's bands, and its sounds with a blank wherever a silence may lie."""

    bands: Floats
    sounds: Ints
    hops: Ints

    @staticmethod
    def of(pcm: Pcm, forms: list[Form], marks: list[int]) -> "Marked":
        power = spectrum(pcm.astype(np.float32)) @ NARROW_BANK + 1e-9
        level = np.sqrt(power.mean(0) * power.mean())
        bands = (np.log(power / level + 1e-4) / 3 + 1.3).astype(np.float32)
        sounds = np.array(list(b"\0" + b"\0".join(form.sounds for form in forms) + b"\0"))
        return Marked(bands, sounds, np.array(marks) * (FRAME // HOP))

    def windows(self) -> Floats:
        padded = np.pad(self.bands, ((2, 2), (0, 0)), "edge")
        return np.hstack([padded[:-4], self.bands, padded[4:]])


@numba.njit(nogil=True, cache=True)
def _best_cut(scores: Floats, classes: Ints, earliest: Ints, likely: Ints, latest: Ints) -> Ints:
    """Which entry of `classes` sounds in each hop. Silences may be left out."""
    count = _SHORTEST * len(classes)
    score = np.full(count, -1e30)
    score[0] = score[_SHORTEST] = 0
    step = np.zeros((len(scores), count), np.int8)
    for t in range(len(scores)):
        for state in range(count - 1, -1, -1):
            at, best = state // _SHORTEST, score[state]
            if not earliest[at] <= t <= latest[at]:
                score[state] = -1e30
                continue
            opens = state % _SHORTEST == 0 and classes[at] != BLANK
            cost = _STRAY_COST * max(0, abs(t - likely[at]) - _SLACK) * opens
            if state and score[state - 1] - cost > best:
                best, step[t, state] = score[state - 1] - cost, 1
            may_skip = opens and at > 1 and classes[at - 1] == BLANK
            if may_skip and score[state - _SHORTEST - 1] - cost > best:
                best, step[t, state] = score[state - _SHORTEST - 1] - cost, _SHORTEST + 1
            score[state] = best + scores[t, classes[at]]
    state = count - 1 - _SHORTEST * (score[-1 - _SHORTEST] > score[-1])
    path = np.empty(len(scores), np.int64)
    for t in range(len(scores) - 1, -1, -1):
        path[t] = state // _SHORTEST
        state -= step[t, state]
    return path


class Segmenter:
    def __init__(self, sample: list[Marked]) -> None:
        self.net = nn.Sequential(nn.Linear(3 * NARROW, 256), nn.ReLU(), nn.Linear(256, SOUND_COUNT))
        self._fit(sample, [self._first_labels(clip) for clip in sample])
        for _ in range(2):
            self._learn_from_own_cuts(sample)

    def adapted(self, sample: list[Marked]) -> "Segmenter":
        """A copy that has got used to one voice."""
        other = copy.deepcopy(self)
        other._learn_from_own_cuts(sample)
        return other

    def _learn_from_own_cuts(self, sample: list[Marked]) -> None:
        self._fit(sample, [_CLASS[clip.sounds[self._path(clip)]] for clip in sample])

    def lengths(self, clip: Marked) -> Ints:
        """How many samples each of the clip's sounds and silences lasts."""
        hops = np.bincount(self._path(clip), minlength=len(clip.sounds))
        for at in np.flatnonzero((clip.sounds == BLANK) & (hops < _SHORTEST_SILENCE)):
            if 0 < at < len(hops) - 1:  # It is the closure of the next consonant.
                hops[at : at + 2] = 0, hops[at] + hops[at + 1]
        return hops * HOP

    def _first_labels(self, clip: Marked) -> Ints:
        loudness = clip.bands.mean(1)
        labels = np.where(loudness < np.percentile(loudness, 70) - 0.9, BLANK, _UNKNOWN)
        at = (clip.hops - _LAG).clip(0, len(labels) - 1)
        labels[max(0, at[0] - _SLACK) : at[-1] + 2 * _SLACK] = _UNKNOWN
        labels[at] = _CLASS[clip.sounds[clip.sounds != BLANK]]
        return labels

    def _fit(self, sample: list[Marked], each: list[Ints]) -> None:
        windows = torch.from_numpy(np.vstack([clip.windows() for clip in sample]))
        labels = torch.from_numpy(np.concatenate(each))
        known = torch.nonzero(labels != _UNKNOWN)[:, 0]
        self.prior = 0.7 * np.log(np.bincount(labels[known], minlength=SOUND_COUNT) + 1, dtype="f")
        optimiser = torch.optim.Adam(self.net.parameters(), 2e-3)
        for batch in known[torch.randint(len(known), (600, 512))]:
            optimiser.zero_grad()
            loss = functional.cross_entropy(self.net(windows[batch]), labels[batch])
            torch.autograd.backward(loss)
            optimiser.step()

    @torch.no_grad()
    def _path(self, clip: Marked) -> Ints:
        scores = self.net(torch.from_numpy(clip.windows())).log_softmax(-1).numpy() - self.prior
        # A sound lies between the marks of its neighbours.
        marks = np.r_[-1000, clip.hops - _LAG, len(scores)].clip(max=len(scores))
        passed = np.cumsum(clip.sounds != BLANK)
        before, after = marks[passed - (clip.sounds != BLANK)], marks[passed + 1]
        return _best_cut(
            scores, _CLASS[clip.sounds], before - _LEEWAY, marks[passed] - _SLACK, after + _LEEWAY
        )
