"""Composes clean training speech: passages, shuffled words, scraps and the prayer's phrases."""

from collections.abc import Iterator
from itertools import pairwise
from typing import NamedTuple

import numpy as np
from numpy.random import Generator

from .audio import RATE
from .corpus import Clip, Voice
from .text import BLANK, Pronunciation, to_sounds

_VOWELS = to_sounds("aiuAIU")
_SHORTEST_BREATH = 0.2 * RATE
PHRASE_SHARES = {
    "takbir": 0.5,
    "tasmi": 0.16,
    "salam": 0.16,
    "istiadha": 0.08,
    "tahmid": 0.05,
    "amin": 0.05,
}


class Piece(NamedTuple):
    """A clip's entries from `start` up to `end`."""

    clip: Clip
    start: int
    end: int


def _any_clip(voice: Voice, dice: Generator) -> Clip:
    return voice[dice.integers(len(voice))]


def passage(voice: Voice, dice: Generator) -> list[Piece]:
    """From any of a recording's breaths to its end."""
    clip = _any_clip(voice, dice)
    breaths = np.flatnonzero((clip.sounds == BLANK) & (np.diff(clip.edges) > _SHORTEST_BREATH))
    starts = [0, *breaths[(breaths > 0) & (breaths < len(clip.sounds) - 1)] + 1]
    return [Piece(clip, dice.choice(starts), len(clip.sounds))]


def shuffled_words(voice: Voice, dice: Generator) -> list[Piece]:
    """Words from all over, so that a model can't tell a word from the one before it."""
    pieces = []
    for _ in range(dice.integers(3, 9)):
        clip = _any_clip(voice, dice)
        gaps = np.flatnonzero(clip.sounds == BLANK)
        first = int(dice.integers(len(gaps) - 1))
        last = min(first + int(dice.integers(1, 4)), len(gaps) - 1)
        pieces.append(Piece(clip, gaps[first] + 1, gaps[last] + 1))
    return pieces


def shuffled_syllables(voice: Voice, dice: Generator) -> list[Piece]:
    """For voices that all say the same few words, which a model would learn by heart."""
    pieces, from_vowel = [], int(dice.random() < 0.35)
    for _ in range(dice.integers(4, 14)):
        clip = _any_clip(voice, dice)
        starts = [
            at for at, sound in enumerate(clip.sounds[1:].tolist(), from_vowel) if sound in _VOWELS
        ]
        first = int(dice.integers(len(starts)))
        last = first + int(dice.integers(1, 4))
        end = starts[last] if last < len(starts) else len(clip.sounds) - 1
        pieces.append(Piece(clip, starts[first], end))
    return pieces


class Splicer:
    """Makes a voice say anything, from the longest runs of those sounds that it recorded."""

    def __init__(self, voice: Voice) -> None:
        self._voice = voice
        said = [bytes(clip.sounds[clip.sounds != BLANK].tolist()) + b"\0" for clip in voice]
        self._said = b"\0" + b"".join(said)
        self._starts = np.cumsum([1, *map(len, said)])
        # How many different pairs of sounds the voice has said.
        self.variety = len(set(pairwise(self._said)))

    def say(self, sounds: bytes, dice: Generator) -> list[Piece]:
        """Nothing, if the voice lacks one of the sounds."""
        if not all(sound in self._said for sound in sounds):
            return []
        # A run that opens or closes a recording has the right breath, but there are fewer of them.
        edge = b"\0" * int(dice.random() < 0.6)
        return list(self._runs(edge + sounds + edge, dice))

    def _runs(self, wanted: bytes, dice: Generator) -> Iterator[Piece]:
        while wanted.strip(b"\0"):
            run = wanted[: dice.integers(4, 16)]
            while run not in self._said:
                run = run[:-1]
            if wanted[len(run) :] == b"\0" and len(run) > 2:
                run = run[:-2]
            wanted = wanted[len(run) :]
            found = self._said.find(run, dice.integers(len(self._said)))
            found = (found if found >= 0 else self._said.find(run)) + (run[0] == BLANK)
            if count := len(run.strip(b"\0")):
                index = int(np.searchsorted(self._starts, found, "right")) - 1
                clip = self._voice[index]
                entries = np.flatnonzero(clip.sounds != BLANK)[found - self._starts[index] :]
                yield Piece(clip, entries[0], entries[count - 1] + 1 + (run[-1] == BLANK))


def phrase_sounds(name: str, pronunciation: Pronunciation) -> bytes:
    """A phrase said in one breath."""
    words = pronunciation.words(name)
    return b"".join(
        next(f.sounds for f in forms if (f.started, f.paused) == (at == 0, at == len(words) - 1))
        for at, forms in enumerate(words)
    )
