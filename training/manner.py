"""Says pieces of speech again in another manner: faster, plainer, as a woman or a child."""

from typing import NamedTuple

import numpy as np
import soxr
from numpy.random import Generator

from .audio import RATE, Floats
from .corpus import Clip
from .revoice import revoice
from .speech import Piece
from .text import BLANK, SOUNDS, to_sounds

_LONG_VOWELS = to_sounds("AIU")
_ALLAH = to_sounds("لAه")
_SHORTEST_SOUND = 0.03 * RATE
# The range of the formants' scale, and of the pitch in hertz.
_MAN = (0.9, 1.1), (95, 220)
_WOMAN = (1.08, 1.24), (180, 290)
_CHILD = (1.2, 1.38), (230, 340)


class Manner(NamedTuple):
    speed: float = 1
    # Samples past which a held sound is shortened, and the share of the excess that it keeps.
    hold: float = np.inf
    excess: float = 1
    throat: float = 1
    # One voice's sheen is as bright as another's seen, whatever the size of the throat.
    brightness: float = 1
    hertz: float | None = None
    melody: float = 1
    gain: float = 1
    # How unevenly the sounds are timed, and after what share of the words the speaker halts.
    wobble: float = 0.06
    halts: float = 0
    # How many times longer the madd of "Allah" is drawn out.
    drawl: float = 1
    # Speech that isn't rebuilt is only played faster or slower, which leaves no trace to lean on.
    rebuilt: bool = True


class Said(NamedTuple):
    sound: int
    start: int
    end: int


def any_manner(dice: Generator, pace: float, imam: bool) -> Manner:
    """`pace` is how many samples the voice's usual sound lasts. An imam stays a man."""
    style, quickest = dice.random(), max(1.1, pace / ((0.09 if imam else 0.075) * RATE))
    if style < 0.33:
        return Manner(speed=dice.uniform(0.9, 1.18), rebuilt=False)
    if style < 0.42:
        speed = min(0.9, pace / (dice.uniform(0.16, 0.23) * RATE))
    else:
        speed = quickest ** dice.uniform(0, 1)
    plain = style > (0.88 if imam else 0.7)
    sounds_held = dice.uniform(1.5, 2.6) if plain else dice.uniform(2.5, 4)
    manner = Manner(speed, sounds_held * pace / speed, dice.uniform(0, 0.15 if plain else 0.5))
    if plain and not imam and dice.random() < 0.5:
        manner = manner._replace(wobble=dice.uniform(0.1, 0.35), halts=dice.uniform(0, 0.4))
    if dice.random() < 0.2:
        manner = manner._replace(brightness=float(np.exp(dice.uniform(-0.13, 0.2))))
    if dice.random() > (0.75 if plain else 0.2):
        return manner._replace(throat=dice.uniform(0.88, 1.15))
    throat, hertz = _MAN if imam else (_MAN, _MAN, _WOMAN, _WOMAN, _CHILD)[dice.integers(5)]
    melody = dice.uniform(0.3, 1) if plain else 1
    return manner._replace(throat=dice.uniform(*throat), hertz=dice.uniform(*hertz), melody=melody)


def say(out: Floats, at: int, piece: Piece, manner: Manner, dice: Generator) -> list[Said]:
    """Adds the piece to `out` from sample `at`, and tells where its sounds and silences fell."""
    sounds = bytes(piece.clip.sounds[piece.start : piece.end].tolist())
    edges = piece.clip.edges[piece.start : piece.end + 1].tolist()
    for i in range(len(sounds) - 1):
        if sounds[i] == sounds[i + 1]:
            edges[i + 1] = (edges[i] + edges[i + 2]) // 2
    if manner.rebuilt:
        return _rebuild(out, at, piece.clip, sounds, edges, manner, dice)
    samples = piece.clip.pcm[edges[0] : edges[-1]] * np.float32(manner.gain / piece.clip.loudness)
    samples = soxr.resample(samples, RATE * manner.speed, RATE, "LQ")[max(0, -at) :]
    place = out[max(0, at) :][: len(samples)]
    place += samples[: len(place)]
    moved = [at + int((edge - edges[0]) / manner.speed) for edge in edges]
    return list(map(Said, sounds, moved, moved[1:]))


def _rebuild(
    out: Floats,
    at: int,
    clip: Clip,
    sounds: bytes,
    edges: list[int],
    manner: Manner,
    dice: Generator,
) -> list[Said]:
    said, spans = [], []
    wobbles = dice.lognormal(0, manner.wobble, len(sounds)).tolist()
    for i, (sound, start, end) in enumerate(zip(sounds, edges, edges[1:], strict=False)):
        if end == start:
            if dice.random() < manner.halts:
                at += int(RATE * dice.uniform(0.05, 0.4))
            continue
        whole = (end - start) * wobbles[i] / manner.speed
        length = _shortened(whole, sound, manner)
        if SOUNDS[sound] == "A" and sounds[i - 1 : i + 2] == _ALLAH:
            length = int(length * manner.drawl)
        if length < 0.7 * whole and (sound == BLANK or wobbles[i] < 1.03):
            # Leaving out its middle keeps a held note's vibrato, and an echo's decay, natural.
            half, middle = int(length * manner.speed / 2), at + length // 2
            spans += [(start, start + half, at, middle), (end - half, end, middle, at + length)]
        else:
            spans.append((start, end, at, at + length))
        said.append(Said(sound, at, at + length))
        at += length
    pitch = manner.hertz * clip.period / RATE if manner.hertz else manner.throat
    hiss = manner.throat * manner.brightness
    settings = manner.throat, hiss, pitch, manner.melody, clip.period, manner.gain / clip.loudness
    revoice(out, clip.pcm, clip.pulses, np.array(spans), *map(float, settings))
    return said


def _shortened(length: float, sound: int, manner: Manner) -> int:
    hold = manner.hold * (1 if sound in _LONG_VOWELS or sound == BLANK else 0.75)
    if length > hold:
        length = hold + (length - hold) * manner.excess
    return int(max(length, _SHORTEST_SOUND))
