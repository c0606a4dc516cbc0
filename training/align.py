"""Finds what was really said in a recording of a known text: its stops, repeats and forms."""

from typing import NamedTuple

import numba
import numpy as np

from .audio import Floats, Ints
from .text import BLANK, Form, Pronunciation

_STOP_COST = 2.0
_RETURN_COST = 8.0
_FURTHEST_RETURN = 14
_OPENINGS = ["istiadha", "basmala"]
# The most that a clip may misfit its text, for a sound and in its worst second.
_MASTER_LIMITS = (1.2, 30)
_ORDINARY_LIMITS = (3.5, 45)


class Reading(NamedTuple):
    # For each word said: its ayah or phrase, its place there, and its form.
    words: list[tuple[str, int, int]]
    # The frame in which the model marks each sound.
    marks: list[int]
    # How much less likely than the model's free guess it is: for a sound, and in the worst second.
    misfit: float
    worst: float

    def matches(self, master: bool) -> bool:
        misfit, worst = _MASTER_LIMITS if master else _ORDINARY_LIMITS
        return bool(self.words) and self.misfit < misfit and self.worst < worst

    def forms(self, pronunciation: Pronunciation) -> list[Form]:
        texts = {key: pronunciation.words(key) for key in {word[0] for word in self.words}}
        return [texts[key][word][form] for key, word, form in self.words]


class _Chain(NamedTuple):
    """One form of one word, as the nodes `first` to `last`."""

    name: tuple[str, int, int]
    form: Form
    first: int
    last: int


def _chains(keys: list[str], pronunciation: Pronunciation) -> tuple[list[list[_Chain]], Ints]:
    sounds = [BLANK]
    words: list[list[_Chain]] = []
    for key in keys:
        for place, forms in enumerate(pronunciation.words(key)):
            words.append([])
            for index, form in enumerate(forms):
                first = len(sounds)
                sounds += form.sounds
                words[-1].append(_Chain((key, place, index), form, first, len(sounds) - 1))
    return words, np.array(sounds)


def _arcs(words: list[list[_Chain]], openers: list[str]) -> list[tuple[int, int, float]]:
    arcs: list[tuple[int, int, float]] = []
    for at, word in enumerate(words):
        for chain in word:
            arcs += [(node, node + 1, 0) for node in range(chain.first, chain.last)]
            arcs += [
                (before.last, chain.first, _STOP_COST * chain.form.started)
                for before in (words[at - 1] if at else [])
                if before.form.paused == chain.form.started
            ]
            if not chain.form.started:
                continue
            if chain.name[0] in openers and chain.name[1] == 0:
                arcs.append((0, chain.first, 0))
            for later in words[at : at + _FURTHEST_RETURN]:
                arcs += [(end.last, chain.first, _RETURN_COST) for end in later if end.form.paused]
    return arcs


@numba.njit(nogil=True, cache=True)
def _best_path(heard: Floats, sounds: Ints, arcs: Ints, costs: Floats, ends: Ints) -> Ints:
    """Each frame's state: 2n while node n's sound is marked, and 2n + 1 in the blank after."""
    score = np.full(2 * len(sounds), -1e30)
    score[1] = 0
    came = np.empty((len(heard), len(score)), np.int32)
    for t in range(len(heard)):
        new = score.copy()
        came[t] = np.arange(len(score))
        for state in range(0, len(score), 2):
            if score[state] > new[state + 1]:
                new[state + 1], came[t, state + 1] = score[state], state
        for arc in range(len(arcs)):
            a, b = arcs[arc, 0], arcs[arc, 1]
            for state in range(2 * a + (sounds[a] == sounds[b]), 2 * a + 2):
                if score[state] - costs[arc] > new[2 * b]:
                    new[2 * b], came[t, 2 * b] = score[state] - costs[arc], state
        for node in range(len(sounds)):
            score[2 * node] = new[2 * node] + heard[t, sounds[node]]
            score[2 * node + 1] = new[2 * node + 1] + heard[t, BLANK]
    path = np.empty(len(heard), np.int64)
    path[-1] = 2 * ends[score[2 * ends + 1].argmax()] + 1
    for t in range(len(heard) - 1, 0, -1):
        path[t - 1] = came[t, path[t]]
    return path


def align(heard: Floats, keys: list[str], pronunciation: Pronunciation) -> Reading:
    openings = _OPENINGS[: 1 if keys[0] == "1:1" else 2] if keys[0].endswith(":1") else []
    words, sounds = _chains(openings + keys, pronunciation)
    arcs = np.array(_arcs(words, [*openings, keys[0]]), np.float32)
    ends = np.array([chain.last for chain in sorted(words[-1], key=lambda c: not c.form.paused)])
    path = _best_path(heard, sounds, arcs[:, :2].astype(np.int64), arcs[:, 2], ends)

    marks = np.flatnonzero((path % 2 == 0) & (np.diff(path, prepend=-1) != 0))
    names = {chain.first: chain.name for word in words for chain in word}
    said = [names[node] for node in (path[marks] // 2).tolist() if node in names]
    lost = heard.max(1) - heard[np.arange(len(path)), np.where(path % 2, BLANK, sounds[path // 2])]
    worst = np.convolve(lost, np.ones(25)).max()
    return Reading(said, marks.tolist(), float(lost.sum() / max(1, len(marks))), float(worst))
