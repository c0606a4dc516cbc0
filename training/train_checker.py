"""Trains the checker. Whisper is too slow to run at every step, so it hears a stock in advance."""

from concurrent.futures import Executor
from functools import cache
from pathlib import Path

import numpy as np
import torch
from numpy.random import Generator
from tqdm import tqdm

from . import whisper
from .acoustics import ROOMS, Acoustics
from .checker import WINDOW_FRAMES, Checker, listened
from .examples import Examples
from .features import features
from .fit import Lesson, Schedule, fit
from .graph import Graph, open_session
from .listener import Listener
from .loss import total_loss
from .text import Pronunciation

_ORDINARY_SHARE = 0.15
# People test their memorisation at home.
_ROOM_SHARES = (0.6, 0.3, 0.1)
_EXAMPLES_A_LESSON = 3
_DROPOUT = 0.1
_WITHOUT_LISTENER = 0.5


def fill_stock(data: Path, pronunciation: Pronunciation, count: int, pool: Executor) -> None:
    stock = data / ".stock"
    stock.mkdir(exist_ok=True)
    g = Graph()
    output = whisper.encode(g, "samples")
    g.save(stock / "whisper.onnx", {"samples": ["samples"]}, {output: ["frames", "width"]}, True)
    session = open_session(stock / "whisper.onnx")
    examples = Examples(data, pronunciation, _ORDINARY_SHARE)
    acoustics = Acoustics(data, np.random.default_rng(), echoes=200)

    def add(path: Path) -> None:
        dice = np.random.default_rng()
        example = examples.draw(dice, WINDOW_FRAMES)
        samples = acoustics.recording(
            example.samples, ROOMS[dice.choice(len(ROOMS), p=_ROOM_SHARES)], dice
        )
        if dice.random() < 0.15:
            example = example.until_a_pause(dice)
            samples[len(example.samples) :] = 0
        whispered = session.run(None, {"samples": samples})[0]
        inputs = [torch.from_numpy(x).half() for x in (whispered, features(samples))]
        torch.save([*inputs, torch.from_numpy(example.said)], path.with_suffix(".part"))
        path.with_suffix(".part").replace(path)

    missing = [path for n in range(count) if not (path := stock / f"{n}.pt").exists()]
    list(tqdm(pool.map(add, missing), "Stocking", len(missing)))


def train_checker(
    model: Checker, listener: Listener, data: Path, schedule: Schedule, checkpoint: Path
) -> Checker:
    paths = sorted((data / ".stock").glob("*.pt"))
    device = model.out.weight.device

    @cache
    def listened_to(path: Path) -> torch.Tensor:
        return listened(listener, torch.load(path)[1][None].float().to(device))[0].half().cpu()

    def teach(dice: Generator) -> Lesson:
        chosen = [paths[at] for at in dice.integers(len(paths), size=_EXAMPLES_A_LESSON)]
        whispered, _, rows = zip(*map(torch.load, chosen), strict=True)
        said = [each.numpy() for each in rows]
        inputs = [torch.stack(whispered).float(), torch.stack([*map(listened_to, chosen)]).float()]
        for x in inputs:
            x *= torch.from_numpy(dice.random((len(x), 1, x.shape[2])) > _DROPOUT) / (1 - _DROPOUT)
        # The listener knows these voices, so it would be trusted too far on strangers.
        inputs[1][torch.rand(len(chosen)) < _WITHOUT_LISTENER] = 0
        outputs = model(*(x.to(device) for x in inputs))
        loss, ctc = total_loss(outputs, said)
        return Lesson(loss, ctc, sum(map(len, said)))

    return fit(model, teach, schedule, lambda average: average.save(checkpoint))
