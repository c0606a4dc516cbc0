"""Trains the checker. Whisper is too slow to run at every step, so it hears a stock in advance."""

from concurrent.futures import Executor
from pathlib import Path

import numpy as np
import torch
from numpy.random import Generator
from torch import Tensor
from torch.nn import functional
from tqdm import tqdm

from . import whisper
from .acoustics import ROOMS, Acoustics
from .checker import GAIN, WINDOW_FRAMES, Checker, listened
from .examples import Examples
from .features import FEATURES, features
from .fit import Lesson, Schedule, fit
from .graph import Graph, open_session
from .listener import Listener
from .loss import total_loss
from .text import Pronunciation

_ORDINARY_SHARE = 0.6
# People test their memorisation at home.
_ROOM_SHARES = (0.5, 0.3, 0.2)
_EXAMPLES_A_LESSON = 3
_DROPOUT = 0.15
# The listener knows these voices. Unless it is hindered, it is trusted too far on strangers.
_WITHOUT_LISTENER = 0.3
_WORST_SMUDGE = 0.6
_HEAD_START_EXAMPLES = 400


def _stock_in(data: Path) -> Path:
    """A stock holds the listener's features, so it serves only a listener with as many."""
    return data / ".stock" / str(FEATURES)


def fill_stock(data: Path, pronunciation: Pronunciation, count: int, pool: Executor) -> None:
    stock = _stock_in(data)
    stock.mkdir(parents=True, exist_ok=True)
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


def smudged(bands: Tensor, dice: Generator) -> Tensor:
    """With smooth blotches, each about a sound long and a formant wide."""
    blotches = torch.randn(1, 1, len(bands) // 12, bands.shape[1] // 5)
    smudge: Tensor = functional.interpolate(blotches, bands.shape, mode="bilinear")[0, 0]
    return bands + smudge * _WORST_SMUDGE * dice.random() ** 2


@torch.no_grad()
def give_head_start(model: Checker, listener: Listener, paths: list[Path]) -> None:
    """Lets Whisper add its least-squares guess at what the listener hears, in place of nothing."""
    device = model.out.weight.device
    whispers, bands, _ = zip(*(torch.load(path, device) for path in paths), strict=True)
    whispered = torch.cat(whispers).float()
    heard = torch.cat([listened(listener, x[None].float())[0] for x in bands])
    centred = whispered - whispered.mean(0)
    gram = centred.T @ centred
    gram.diagonal().mul_(1.1)
    weight = torch.linalg.solve(gram, centred.T @ heard).T / GAIN
    model.from_whisper.load_state_dict({"weight": weight, "bias": -weight @ whispered.mean(0)})


def train_checker(
    model: Checker, listener: Listener, data: Path, schedule: Schedule, checkpoint: Path
) -> Checker:
    paths = sorted(_stock_in(data).glob("*.pt"))
    device = model.out.weight.device
    if not model.from_whisper.weight.any():
        give_head_start(model, listener, paths[:_HEAD_START_EXAMPLES])

    def teach(dice: Generator) -> Lesson:
        chosen = [paths[at] for at in dice.integers(len(paths), size=_EXAMPLES_A_LESSON)]
        whispers, bands, rows = zip(*map(torch.load, chosen), strict=True)
        said = [each.numpy() for each in rows]
        whispered = functional.dropout1d(torch.stack(whispers).float().mT, _DROPOUT).mT
        heard = listened(listener, torch.stack([smudged(x, dice) for x in bands]).to(device))
        heard[torch.rand(len(chosen)) < _WITHOUT_LISTENER] = 0
        outputs = model(whispered.to(device), heard)
        loss, ctc = total_loss(outputs, said)
        return Lesson(loss, ctc, sum(map(len, said)))

    return fit(model, teach, schedule, lambda average: average.save(checkpoint))
