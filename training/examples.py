"""Draws training examples: one voice, in one manner and one room."""

from pathlib import Path
from typing import NamedTuple

import numpy as np
from numpy.random import Generator

from . import speech
from .acoustics import ROOMS, Room
from .audio import RATE, Floats, Ints
from .corpus import Voice, folders, load_voices
from .features import FRAME
from .manner import Manner, Said, any_manner, say
from .text import BLANK, Pronunciation, to_sounds

_KINDS = (speech.passage, speech.shuffled_words, speech.shuffled_syllables, None)
_ALLAHU = to_sounds("ءaللAهu")


class Mix(NamedTuple):
    # Shares of passages, shuffled words, shuffled syllables and spliced phrases.
    kinds: tuple[float, float, float, float]
    rooms: tuple[float, float, float]


_MASTERS = Mix((0.5, 0.36, 0.01, 0.13), (0.22, 0.24, 0.54))
_ORDINARY = Mix((0.4, 0.4, 0.13, 0.07), (0.55, 0.25, 0.2))
# A voice with fewer pairs of sounds than this says so little that it would be learnt by heart.
_FEW_PAIRS = 200
_FEW_WORDS = _ORDINARY._replace(kinds=(0.08, 0.12, 0.72, 0.08))


class Example(NamedTuple):
    samples: Floats
    room: Room
    # A row for each sound: the sound, and the samples at which it starts and ends.
    said: Ints

    def until_a_pause(self, dice: Generator) -> "Example":
        """Cut short, as a recording's last window is."""
        pauses = np.flatnonzero(self.said[1:, 1] > self.said[:-1, 2])
        if not len(pauses):
            return self
        last = pauses[-1]
        end = dice.integers(self.said[last, 2], self.said[last + 1, 1])
        return self._replace(samples=self.samples[:end], said=self.said[: last + 1])


class Speaker:
    def __init__(self, voice: Voice, mix: Mix) -> None:
        self.voice, self.splicer = voice, speech.Splicer(voice)
        self.mix = mix if self.splicer.variety >= _FEW_PAIRS else _FEW_WORDS
        lengths = np.concatenate([np.diff(clip.edges)[clip.sounds != BLANK] for clip in voice])
        self.pace = float(np.median(lengths))


class Examples:
    def __init__(self, data: Path, pronunciation: Pronunciation, ordinary_share: float) -> None:
        self._speakers: list[Speaker] = []
        shares: list[float] = []
        groups = ("voices", _MASTERS, 1 - ordinary_share), ("ordinary", _ORDINARY, ordinary_share)
        for group, mix, share in groups:
            speakers = [Speaker(v, mix) for path in folders(data, group) for v in load_voices(path)]
            sizes = np.array([speaker.splicer.variety for speaker in speakers]) ** 1.5
            self._speakers += speakers
            shares += list(sizes * share / sizes.sum())
        self._shares = np.array(shares) / sum(shares)
        self._phrases = [speech.phrase_sounds(name, pronunciation) for name in speech.PHRASE_SHARES]

    def draw(self, dice: Generator, frames: int = 250) -> Example:
        speaker = self._speakers[dice.choice(len(self._speakers), p=self._shares)]
        room = ROOMS[dice.choice(len(ROOMS), p=speaker.mix.rooms)]
        manner = any_manner(dice, speaker.pace, imam=room == "mosque")
        samples = np.zeros(frames * FRAME, np.float32)
        said: list[Said] = []
        at = _opening(dice)
        while at < len(samples):
            pieces, own_manner = self._breath(speaker, manner, dice)
            for piece in pieces:
                said += say(samples, at, piece, own_manner, dice)
                at = said[-1].end
            at += _pause(dice) if pieces else 0
        rows = [s for s in said if s.sound != BLANK and s.end > 0 and s.start < len(samples)]
        return Example(samples, room, np.array(rows, np.int64).reshape(-1, 3))

    def _breath(
        self, speaker: Speaker, manner: Manner, dice: Generator
    ) -> tuple[list[speech.Piece], Manner]:
        manner = manner._replace(gain=float(np.exp(dice.normal(0, 0.25))))
        if kind := _KINDS[dice.choice(len(_KINDS), p=speaker.mix.kinds)]:
            return kind(speaker.voice, dice), manner
        phrase = self._phrases[dice.choice(len(self._phrases), p=[*speech.PHRASE_SHARES.values()])]
        drawl = dice.uniform(1.5, 6) if dice.random() < 0.35 else dice.uniform(0.7, 1.3)
        pieces = speaker.splicer.say(phrase, dice)
        if dice.random() < 0.3:
            # Or the model would hear a takbir in every breath that opens with "Allahu".
            pieces = (
                speaker.splicer.say(_ALLAHU, dice) + speech.shuffled_words(speaker.voice, dice)[:1]
            )
        return pieces, manner._replace(drawl=drawl)


def _opening(dice: Generator) -> int:
    """Listening starts in quiet, with the first sound, or in mid-recitation."""
    earliest, latest = [(0.2, 1.3), (0, 0.2), (-2, 0)][dice.choice(3, p=[0.6, 0.2, 0.2])]
    return int(RATE * dice.uniform(earliest, latest))


def _pause(dice: Generator) -> int:
    """Mostly a breath; now and then long enough for the running mean to sink to the noise."""
    return int(RATE * (dice.uniform(1, 9) if dice.random() < 0.04 else dice.uniform(0.05, 0.6)))
