"""CTC that is held to the clock: a sound marked long after it began pays for the delay."""

import numba
import numpy as np
import torch
from torch import Tensor
from torch.nn import functional

from .audio import Floats, Ints
from .features import FRAME
from .text import BLANK, SOUND_COUNT, to_sounds

# Frames after a sound's start in which its mark is free. A vowel must first show its length.
_GRACE = np.full(SOUND_COUNT, 4)
_GRACE[list(to_sounds("aiuAIU"))] = 6
# A model that marks at once wastes that time, which it needs in an echo.
_WAIT = 2
_EARLIEST, _LATEST = 3, 12
_LATE_COST, _EARLY_COST = 1.0, 0.4
# Sounds that start this near an example's end may be left unmarked.
_CUT_OFF = 11


@numba.njit(nogil=True, cache=True)
def _chances(heard: Floats, said: Ints) -> tuple[Floats, Ints]:
    """Each state's weight in each frame, and the range of states that a frame may be in."""
    starts = np.maximum(0, said[:, 1] // FRAME)
    chances = np.zeros((len(heard), 2 * len(said) + 1), np.float32)
    ranges = np.empty((len(heard), 2), np.int64)
    for t in range(len(heard)):
        first, last = np.searchsorted(starts, t - _LATEST), np.searchsorted(starts, t + _EARLIEST)
        ranges[t] = 2 * first, 2 * last + 1
        chances[t, 2 * first : 2 * last + 1 : 2] = heard[t, BLANK]
        for i in range(first, last):
            late = t - starts[i]
            cost = _LATE_COST * max(0, late - _GRACE[said[i, 0]]) + _EARLY_COST * max(
                0, _WAIT - late
            )
            chances[t, 2 * i + 1] = heard[t, said[i, 0]] * np.exp(-cost)
    return chances, ranges


@numba.njit(nogil=True, cache=True)
def expected_marks(heard: Floats, said: Ints) -> tuple[Floats, float]:
    """How likely each frame is to mark each sound, given what was said; and the loss."""
    chances, ranges = _chances(heard, said)
    sounds = np.zeros(chances.shape[1] + 2, np.int64)
    sounds[1:-2:2] = said[:, 0]
    forward = np.zeros((len(heard) + 1, len(sounds)))
    forward[0, 0], loss = 1, 0.0
    forward[0, 2] = len(said) > 0 and said[0, 1] < 0
    marks = np.zeros_like(heard)
    for t in range(len(heard)):
        low, high = ranges[t]
        for s in range(low, high):
            skip = forward[t, s - 2] if sounds[s] != sounds[s - 2] else 0
            forward[t + 1, s] = (forward[t, s] + forward[t, s - 1] + skip) * chances[t, s]
        total = forward[t + 1, low:high].sum()
        if total == 0:
            return marks, 0.0
        forward[t + 1, low:high] /= total
        loss -= np.log(total)
    backward = np.zeros(len(sounds))
    backward[2 * np.searchsorted(said[:, 1] // FRAME, len(heard) - _CUT_OFF) :] = 1
    for t in range(len(heard) - 1, -1, -1):
        low, high = ranges[t]
        total = (forward[t + 1, low:high] * backward[low:high]).sum() + 1e-200
        backward[:low] = backward[high:] = 0
        for s in range(low, high):
            marks[t, sounds[s]] += forward[t + 1, s] * backward[s] / total
            backward[s] = min(1e200, backward[s] * chances[t, s] / total)
        for s in range(max(0, low - 2), high):
            backward[s] += backward[s + 1] + (backward[s + 2] if sounds[s] != sounds[s + 2] else 0)
    return marks, loss


def marking_loss(logits: Tensor, said: list[Ints]) -> tuple[Tensor, float]:
    """A sum with the gradient of CTC, and CTC's own value."""
    heard = logits[..., :SOUND_COUNT].log_softmax(-1)
    chances = heard.detach().exp().clamp(min=1e-20).cpu().numpy()
    marks, losses = zip(*map(expected_marks, chances, said), strict=True)
    return -(torch.from_numpy(np.stack(marks)).to(heard.device) * heard).sum(), sum(losses)


def _sounding(said: Ints, frames: int) -> Tensor:
    """What sounds in the middle of each frame."""
    sounds = np.zeros(frames, np.int64)
    for sound, start, end in said.tolist():
        sounds[max(0, round(start / FRAME)) : round(end / FRAME)] = sound
    return torch.from_numpy(sounds)


def total_loss(outputs: tuple[Tensor, Tensor], said: list[Ints]) -> tuple[Tensor, float]:
    """Adds the voice, and what is sounding in each frame, which teaches faster than marks alone."""
    logits, guesses = outputs
    sounding = torch.stack([_sounding(rows, logits.shape[1]) for rows in said]).to(logits.device)
    marking, value = marking_loss(logits, said)
    voice = functional.binary_cross_entropy_with_logits(
        logits[..., SOUND_COUNT], (sounding != BLANK).float(), reduction="sum"
    )
    naming = functional.cross_entropy(
        guesses[:, _WAIT:].flatten(0, 1), sounding[:, :-_WAIT].flatten(), reduction="sum"
    )
    return marking + 0.1 * voice + 0.1 * naming, value
