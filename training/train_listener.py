"""Trains the listener on examples that are made afresh for every step."""

from pathlib import Path

import numpy as np
import torch
from numpy.random import Generator

from .acoustics import Acoustics
from .examples import Examples
from .fit import Lesson, Schedule, fit
from .listener import Listener
from .loss import total_loss
from .text import Pronunciation

_ORDINARY_SHARE = 0.25


def train_listener(
    model: Listener, data: Path, pronunciation: Pronunciation, schedule: Schedule, checkpoint: Path
) -> Listener:
    examples = Examples(data, pronunciation, _ORDINARY_SHARE)
    acoustics = Acoustics(data, np.random.default_rng())
    device = model.out.weight.device

    def teach(dice: Generator) -> Lesson:
        drawn = [examples.draw(dice) for _ in range(3)]
        bands = np.stack([acoustics.bands(one.samples, one.room, dice) for one in drawn])
        said = [one.said for one in drawn]
        loss, ctc = total_loss(model(torch.from_numpy(bands).to(device)), said)
        return Lesson(loss, ctc, sum(map(len, said)))

    return fit(model, teach, schedule, lambda average: average.save(checkpoint))
