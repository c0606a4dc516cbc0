"""What the listener is shown of each 10 ms.

A band is divided by its running mean, so that level and microphone drop out. Narrow bands show
the harmonics of a chanted note, and wide ones the shape of the mouth under them. The wide ones
come a second time with only their fresh energy, which an echo doesn't have. A held vowel bends
those means towards itself, so the plain bands share one mean and keep the spectrum's true shape.
"""

import numba
import numpy as np
import torch

from .audio import RATE, Floats

NARROW, WIDE, PLAIN = 64, 24, 32
FEATURES = PLAIN + NARROW + 4 * WIDE
HOP = 160
FRAME = 4 * HOP
WINDOW = np.hanning(400).astype(np.float32)
HISTORY = len(WINDOW) - HOP
FFT, BINS = 512, 224
HERTZ = np.arange(BINS) * RATE / FFT
DECAY = 0.995
# Energy is fresh where it exceeds this share of the sum of these earlier hops.
ECHO_SHARE, ECHO_HOPS = 0.375, (4, 6, 8, 10)


def _bank(count: int, lowest: float, bend: float) -> Floats:
    edges = bend * np.expm1(np.linspace(np.log1p(lowest / bend), np.log1p(7000 / bend), count + 2))
    hertz, widths = HERTZ[:, None], np.diff(edges)
    slopes = np.minimum((hertz - edges[:-2]) / widths[:-1], (edges[2:] - hertz) / widths[1:])
    return np.asarray(np.maximum(0, slopes), np.float32)


def _levelled(bank: Floats) -> Floats:
    """With the treble lifted, so that speech is about as loud in every band."""
    lift = (1 + (HERTZ / 700) ** 2) / (1 + (HERTZ / 5000) ** 2)
    return np.asarray(bank / bank.sum(0) * lift[:, None], np.float32)


NARROW_BANK, WIDE_BANK = _bank(NARROW, 60, 700), _bank(WIDE, 0, 1600)
PLAIN_BANK = _levelled(_bank(PLAIN, 0, 1600))


def spectrum(samples: Floats) -> Floats:
    """A row of powers for every 10 ms, from the 25 ms that end with it."""
    windows = torch.from_numpy(np.pad(samples, (HISTORY, FFT - len(WINDOW)))).unfold(0, FFT, HOP)
    taper = torch.from_numpy(np.pad(WINDOW, (0, FFT - len(WINDOW))))
    squares: Floats = torch.view_as_real(torch.fft.rfft(windows * taper)).square_().numpy()
    return squares[:, :BINS, 0] + squares[:, :BINS, 1]


@numba.njit(nogil=True, cache=True, fastmath=True)
def _fresh(power: Floats) -> Floats:
    fresh = power.copy()
    for t in range(len(power)):
        for back in ECHO_HOPS:
            for k in range(BINS if t >= back else 0):
                fresh[t, k] = max(
                    np.float32(0), fresh[t, k] - np.float32(ECHO_SHARE) * power[t - back, k]
                )
    return fresh


@numba.njit(nogil=True, cache=True, fastmath=True)
def _running_mean(bands: Floats, before: Floats, weight: float) -> Floats:
    means, total, count = np.empty_like(bands), before * np.float32(weight), bands.shape[1]
    for t in range(len(bands)):
        weight = DECAY * weight + 1 - DECAY
        floor = np.float32(0)
        for band in range(count):
            total[band] += np.float32(1 - DECAY) * (np.sqrt(bands[t, band]) - total[band])
            floor += total[band] ** 2 * np.float32(1e-4 / count)
        for band in range(count):
            means[t, band] = (total[band] ** 2 + floor) / np.float32(weight**2)
    return means


def _bands_and_means(power: Floats, quiet: Floats | None, bank: Floats) -> tuple[Floats, Floats]:
    bands = power @ bank + np.float32(1e-9)
    before = bands[0] if quiet is None else np.sqrt(quiet @ bank).mean(0)
    return bands, _running_mean(bands, before, float(quiet is not None))


def features_of(power: Floats, quiet: Floats | None = None) -> Floats:
    """`quiet` is the spectrum of the time before, if listening didn't start here."""
    plain, plain_means = _bands_and_means(power, quiet, PLAIN_BANK)
    narrow, narrow_means = _bands_and_means(power, quiet, NARROW_BANK)
    wide, means = _bands_and_means(power, quiet, WIDE_BANK)
    wide, fresh = wide / means, _fresh(power) @ WIDE_BANK / means
    return np.hstack(
        [
            np.log(plain / plain_means.mean(1, keepdims=True) + 1e-5) * 0.4 + 1,
            np.log(narrow / narrow_means + 1e-3) * 0.4 + 0.5,
            np.log(wide + 1e-3) * 0.4 + 0.5,
            np.log(fresh + 0.02 * wide + 1e-3) * 0.4 + 0.5,
            np.sqrt(wide / wide.mean(1, keepdims=True)) * 2 - 1.7,
            np.sqrt(np.sqrt(fresh)) * 2.5 - 1.5,
        ]
    )


def features(samples: Floats) -> Floats:
    return features_of(spectrum(samples))
