"""What happens between a mouth and the model: loudspeakers, halls, noise and cheap microphones."""

from pathlib import Path
from typing import Literal

import numpy as np
from numpy.random import Generator
from scipy import fft

from .audio import RATE, Floats, Pcm, decoded
from .features import BINS, HERTZ, features_of, spectrum

Room = Literal["near", "room", "mosque"]
ROOMS: tuple[Room, ...] = ("near", "room", "mosque")
SOURCES = ("rooms", "devices", "noise/steady", "noise/people", "noise/events")

_ECHO_SAMPLES = 3 * 2**14
_ECHO_SECONDS = np.arange(_ECHO_SAMPLES, dtype=np.float32) / RATE
_HERTZ = fft.rfftfreq(_ECHO_SAMPLES, 1 / RATE).astype(np.float32) + 1
_OCTAVES = np.log2(_HERTZ / 125).clip(0, 6)
_NOISE_DB = {"near": (16, 60), "room": (12, 35), "mosque": (11, 26)}


def _gain(decibels: float) -> float:
    return float(10 ** (decibels / 20))


def _level(samples: Floats) -> float:
    return float(np.sqrt(samples @ samples / len(samples))) + 1e-9


def _any(recordings: list[Pcm], dice: Generator) -> Floats:
    samples = recordings[dice.integers(len(recordings))].astype(np.float32)
    return samples / np.float32(_level(samples))


class Acoustics:
    def __init__(self, data: Path, dice: Generator, echoes: int = 500) -> None:
        self._measured, self._devices, self._steady, self._people, self._events = (
            list(decoded(data / name).values()) for name in SOURCES
        )
        self._white = dice.standard_normal(2**21, np.float32)
        self._echoes = {room: [self._echo(room, dice) for _ in range(echoes)] for room in ROOMS[1:]}

    def play(self, speech: Floats, room: Room, dice: Generator) -> tuple[Floats, Floats]:
        """Speech of loudness 1 as it reaches the phone, and the steady noise in it."""
        if room != "near":
            echo = self._echoes[room][dice.integers(len(self._echoes[room]))]
            size = fft.next_fast_len(len(speech) + len(echo), real=True)
            wet = fft.irfft(fft.rfft(speech, size) * fft.rfft(echo, size), size)[: len(speech)]
            speech = wet * (_level(speech) / _level(wet))
        hum = self._hum(len(speech), dice) * np.float32(_gain(-dice.uniform(*_NOISE_DB[room])))
        heard = speech + hum
        for _ in range(dice.poisson(len(speech) / RATE / 20)):
            burst = _any(self._people if dice.random() < 0.6 else self._events, dice)
            place = heard[dice.integers(len(heard)) :][: len(burst)]
            place += burst[: len(place)] * _gain(-dice.uniform(6, 24))
        return heard, hum

    def recording(self, speech: Floats, room: Room, dice: Generator) -> Floats:
        """Samples, through a microphone that may colour, muffle and clip them."""
        parts = fft.rfft(self.play(speech, room, dice)[0])
        hertz = fft.rfftfreq(len(speech), 1 / RATE)
        tone = np.interp(hertz, 125 * 2 ** np.arange(7), np.cumsum(dice.normal(-0.5, 3, 7)))
        parts *= 10 ** (tone / 20) * np.interp(hertz, HERTZ, np.sqrt(_microphone(dice)))
        heard = fft.irfft(parts, len(speech))
        drive = dice.uniform(0.3, 1.5) if dice.random() < 0.1 else 0.05
        return np.asarray(np.tanh(heard * (drive / _level(heard))), np.float32)

    def bands(self, speech: Floats, room: Room, dice: Generator) -> Floats:
        """The model's input, after a microphone that may clip, muffle, gate and compress."""
        heard, hum = self.play(speech, room, dice)
        if dice.random() < 0.08:
            heard = np.tanh(heard * dice.uniform(0.3, 1.5))
        if dice.random() < 0.06:
            # Many microphones and files open with exact zeros.
            heard[: dice.integers(np.argmax(speech != 0) + 1)] = hum[:] = 0
        power, quiet = spectrum(heard), spectrum(hum[:RATE]) + 1e-12
        if room != "mosque" and dice.random() < 0.2:
            gate = power / (power + dice.uniform(1, 6) * quiet.mean(0))
            power *= np.maximum(gate, dice.uniform(0.02, 0.3)) ** 2
        if room != "mosque" and dice.random() < 0.15:
            grain = self._white[dice.integers(2**20) :][: power.size // 4].reshape(len(power), -1)
            power *= np.exp(grain * dice.uniform(0.2, 0.7)).repeat(4, 1)
        response = _microphone(dice)
        power *= response
        return features_of(power, quiet * response if dice.random() < 0.3 else None)

    def _hum(self, length: int, dice: Generator) -> Floats:
        hiss = self._white[dice.integers(len(self._white) - length) :][:length]
        if dice.random() < 0.2:
            hum = fft.irfft(fft.rfft(hiss, _ECHO_SAMPLES) * (_HERTZ + 50) ** -dice.uniform(0, 1.2))
        else:
            hum = _any(self._steady, dice)[:: dice.choice([1, -1])]
        floor = hiss * _gain(-dice.uniform(15, 50))
        return np.asarray(np.resize(hum / _level(hum), length) + floor, np.float32)

    def _echo(self, room: Room, dice: Generator) -> Floats:
        hall = room == "mosque"
        seconds = dice.uniform(1.0, 2.4) if hall else dice.uniform(0.15, 0.9)
        if dice.random() < 0.25:
            echo = _any(self._measured, dice)
            start = int(np.argmax(np.abs(echo) > 0.3 * np.abs(echo).max()))
            places = np.arange(_ECHO_SAMPLES) * dice.uniform(0.75, 1.2) + max(0, start - 8)
            echo = np.interp(places, np.arange(len(echo)), echo, right=0).astype(np.float32)
            echo *= np.exp(-6.9 * _ECHO_SECONDS / (seconds * (6 if hall else 1.3)))
            echo[:80] *= dice.uniform(0.2, 1)
        else:
            echo = _reverberation(seconds, 0.09 if hall else 0.025, dice)
            echo[0] = _gain(dice.uniform(-16, 2) if hall else dice.uniform(-12, 8))
        parts = fft.rfft(echo)
        if dice.random() < 0.2:
            device = _any(self._devices, dice)
            parts *= np.abs(fft.rfft(device, _ECHO_SAMPLES)) ** dice.uniform(0.3, 1)
        if hall and dice.random() < 0.85:
            low, high = dice.uniform(100, 350), dice.uniform(3200, 7000)
            parts /= np.sqrt((1 + (low / _HERTZ) ** 4) * (1 + (_HERTZ / high) ** 8))
        tone = np.cumsum(dice.normal(-0.3, 2.5, 7))
        parts *= 10 ** (np.interp(_OCTAVES, np.arange(7), tone) / 20)
        # These filters ring a little before their impulse, which has wrapped round to the end.
        return np.asarray(np.roll(fft.irfft(parts), 64)[: int(seconds * RATE)], np.float32)


def _reverberation(seconds: float, early: float, dice: Generator) -> Floats:
    """A tail of energy 1 that swells, then dies sooner the higher its octave, under reflections."""
    noise = fft.rfft(dice.standard_normal(_ECHO_SAMPLES, np.float32))
    tail, damping = np.zeros(_ECHO_SAMPLES, np.float32), dice.uniform(0.05, 0.3)
    for octave in range(0, 7, 2):
        decay = seconds * dice.uniform(0.85, 1.15) * float(np.exp(-damping * max(0, octave - 3)))
        band = fft.irfft(noise * np.maximum(0, 1 - np.abs(_OCTAVES - octave) / 2))
        tail += band * np.exp(-6.9 / decay * _ECHO_SECONDS)
    tail *= 1 - np.exp(-_ECHO_SECONDS / (early * dice.uniform(0.05, 0.7)))
    tail /= np.linalg.norm(tail)
    count = int(dice.integers(3, 25))
    delays = (dice.uniform(0.03, 1, count) * early * RATE).astype(int)
    tail[delays] += dice.normal(0, dice.uniform(0.1, 0.8) / np.sqrt(count), count)
    return tail / np.float32(np.linalg.norm(tail))


def _microphone(dice: Generator) -> Floats:
    """The power kept at each frequency. Codecs lose the top, and small microphones the bass."""
    decibels = np.zeros(BINS)
    if dice.random() < 0.1:
        decibels -= ((HERTZ - dice.uniform(3400, 6000)) / dice.uniform(8, 40)).clip(0, 60)
    if dice.random() < 0.2:
        decibels -= ((dice.uniform(120, 350) - HERTZ) / dice.uniform(6, 18)).clip(0, 40)
    return np.asarray(10 ** (decibels / 10), np.float32)
