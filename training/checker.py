"""The second pass's model: the listener, with Whisper's hearing added two thirds of the way up."""

from pathlib import Path

import numpy as np
import torch
from torch import Tensor, nn
from torch.nn import functional

from . import export_listener, whisper
from .features import FRAME
from .graph import Graph
from .listener import KERNEL, WIDTH, Block, Listener
from .saveable import Saveable
from .text import SOUND_COUNT

# speech/checker.ts cuts a recording into windows of the same length.
WINDOW_FRAMES = 250
_TWO_WAY_BLOCKS = 3
# The listener's values are about this many times as large as Whisper's.
GAIN = 32.0


class Checker(Saveable):
    """What lies above the listener's middle. It fits one listener, and is trained after it."""

    def __init__(self, depth: int) -> None:
        super().__init__(depth=depth)
        self.from_whisper = nn.Linear(whisper.FRAME_WIDTH, WIDTH)
        self.blocks = nn.ModuleList(
            Block(WIDTH, KERNEL // 2 if i < _TWO_WAY_BLOCKS else 0) for i in range(depth)
        )
        self.norm = nn.LayerNorm(WIDTH)
        self.out = nn.Linear(WIDTH, SOUND_COUNT + 1)
        self.sounding = nn.Sequential(nn.LayerNorm(WIDTH), nn.Linear(WIDTH, SOUND_COUNT))

    @classmethod
    def agreeing_with(cls, listener: Listener) -> "Checker":
        """An untrained checker that says just what the listener says."""
        upper = listener.blocks[listener.middle :]
        model = cls(_TWO_WAY_BLOCKS + len(upper)).to(listener.out.weight.device)
        model.blocks[_TWO_WAY_BLOCKS:].load_state_dict(upper.state_dict())
        for name in ("norm", "out", "sounding"):
            model.get_submodule(name).load_state_dict(listener.get_submodule(name).state_dict())
        for weight in model.from_whisper.parameters():
            nn.init.zeros_(weight)
        return model

    def forward(self, whispered: Tensor, listened: Tensor) -> tuple[Tensor, Tensor]:
        layers = [listened + GAIN * self.from_whisper(whispered)]
        for block in self.blocks:
            assert isinstance(block, Block)
            late = block(functional.pad(layers[-1], (0, 0, 0, block.ahead)))
            layers.append(late[:, block.ahead :])
        return self.out(self.norm(layers[-1])), self.sounding(layers[_TWO_WAY_BLOCKS])


@torch.no_grad()
def listened(listener: Listener, bands: Tensor) -> Tensor:
    return listener.lower(bands)[:, listener.ahead :]


def export_checker(model: Checker, listener: Listener, path: Path, quantise: bool = True) -> None:
    g = Graph()
    padded = g.op("Pad", "samples", [0, listener.ahead * FRAME])
    state = g.op("ConstantOfShape", [sum(export_listener.state_rows(listener.middle)), WIDTH])
    lower, _ = export_listener.encode(g, listener, listener.middle, padded, state)
    whispered = g.linear(whisper.encode(g, "samples"), model.from_whisper)
    x = g.op("Add", g.rows(lower, listener.ahead), g.op("Mul", whispered, GAIN))
    taps = g.op("Add", g.count(x), np.arange(KERNEL))
    for block in model.blocks:
        assert isinstance(block, Block)
        joined = g.op("Pad", x, [KERNEL - 1 - block.ahead, 0, block.ahead, 0])
        x = g.op("Add", x, export_listener.block_change(g, block, joined, taps))
    outputs = export_listener.frames(g, g.linear(g.norm(x, model.norm), model.out, exact=True))
    g.save(path, {"samples": ["samples"]}, outputs, quantise)
