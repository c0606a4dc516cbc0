"""Rebuilds speech from its pitch periods (PSOLA), at any pace, pitch and size of throat."""

import numba
import numpy as np

from .audio import RATE, Floats, Ints, Pcm

_THINNING = 4
_SPAN = 96
_SHORTEST, _LONGEST = RATE // _THINNING // 480, RATE // _THINNING // 70
# Unvoiced stretches are cut at this one spacing, which is how they are told apart later.
UNVOICED = 30
_TAPER = (0.5 + 0.5 * np.cos(np.linspace(0, np.pi, 257))).astype(np.float32)


@numba.njit(nogil=True, cache=True, fastmath=True)
def _period(thin: Floats, at: int) -> int:
    here = thin[at : at + _SPAN]
    best, period = 0.45, 0
    for lag in range(_SHORTEST, _LONGEST):
        there = thin[at + lag : at + lag + _SPAN]
        shared, energy = np.float32(0), np.float32(1)
        for k in range(_SPAN):
            shared += here[k] * there[k]
            energy += here[k] * here[k] + there[k] * there[k]
        # A multiple of the period fits as well as the period, so longer lags pay a little.
        fit = float(2 * shared / energy) - 0.004 * lag
        if fit > best:
            best, period = fit, lag
    return period * _THINNING


@numba.njit(nogil=True, cache=True, fastmath=True)
def find_pulses(pcm: Pcm) -> Ints:
    """The sample at the peak of each pitch period."""
    thin = np.zeros(len(pcm) // _THINNING, np.float32)
    for i in range(len(thin) - 2):
        for k in range(2 * _THINNING):
            thin[i] += pcm[i * _THINNING + k]
    pulses = np.zeros(len(pcm) // UNVOICED + 2, np.int64)
    count, at, measured, period = 1, 0, -1000, 0
    while at < len(pcm) - _THINNING * (_SPAN + _LONGEST + 4):
        if at - measured >= 200:
            measured, period = at, _period(thin, max(0, at // _THINNING - _SPAN // 2))
        if period:
            low = at + max(UNVOICED + 1, period * 7 // 8)
            at = low + int(pcm[low : at + period * 9 // 8 + 1].argmax())
        else:
            at += UNVOICED
        pulses[count] = at
        count += 1
    return pulses[:count].copy()


@numba.njit(nogil=True, cache=True, fastmath=True, inline="always")
def _add_grain(
    out: Floats, at: float, pcm: Pcm, centre: float, reach: float, throat: float, gain: float
) -> None:
    reach = min(reach, centre - 2, len(pcm) - 4 - centre)
    scale = 256 / max(reach, 1)
    for i in range(max(0, int(at - reach / throat) + 1), min(len(out), int(at + reach / throat))):
        offset = (i - at) * throat
        j = int(centre + offset)
        f = centre + offset - j
        a, b, c, d = pcm[j - 1], pcm[j], pcm[j + 1], pcm[j + 2]
        curve = c - a + f * (2 * a - 5 * b + 4 * c - d + f * (3 * (b - c) + d - a))
        out[i] += gain * _TAPER[int(abs(offset) * scale)] * (b + 0.5 * f * curve)


@numba.njit(nogil=True, cache=True, fastmath=True)
def revoice(
    out: Floats,
    pcm: Pcm,
    pulses: Ints,
    spans: Ints,
    throat: float,
    hiss: float,
    pitch: float,
    melody: float,
    usual_period: float,
    gain: float,
) -> None:
    """Adds each span (source start and end, output start and end) to `out`.

    `throat` scales the formants, `hiss` the unvoiced sounds and `pitch` the pitch. A `melody`
    under 1 flattens the tune.
    """
    at, centre = float(spans[0, 2]), 0.0
    for span in range(len(spans)):
        start, end, out_start, out_end = spans[span]
        pulse = max(0, int(np.searchsorted(pulses[:-2], start)) - 1)
        at = max(at, out_start)
        while at < min(out_end, len(out)):
            source = start + (at - out_start) * (end - start) / (out_end - out_start)
            while pulse < len(pulses) - 2 and pulses[pulse] + pulses[pulse + 1] < 2 * source:
                pulse += 1
            period = pulses[pulse + 1] - pulses[pulse]
            if period == UNVOICED:
                # Noise is read straight on while it can be: repeating it would give it a pitch.
                step, reach, scale = 48.0, 48 * hiss, hiss
                centre = centre + reach if abs(centre + reach - source) < 160 else source
            else:
                lift = pitch * (period / usual_period) ** (1 - melody)
                step = period / min(max(lift, 0.6 * throat), 2 * throat)
                centre, reach, scale = pulses[pulse], min(period, 1.3 * step * throat), throat
            _add_grain(out, at, pcm, centre, reach, scale, gain)
            at += step
