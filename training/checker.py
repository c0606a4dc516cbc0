"""The second pass's model: blocks that see both ways, over what Whisper and the listener heard."""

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
_REACH = KERNEL // 2
# The listener's answer is carried this large, so that the first steps don't drown it.
_CARRY = 4


class Checker(Saveable):
    """Only these layers learn. They fit one listener, so they are trained again after it."""

    def __init__(self, depth: int = 5) -> None:
        super().__init__(depth=depth)
        self.from_whisper = nn.Linear(whisper.FRAME_WIDTH, WIDTH)
        self.from_listener = nn.Linear(2 * WIDTH, WIDTH)
        self.blocks = nn.ModuleList(Block(WIDTH, _REACH) for _ in range(depth))
        self.norm = nn.LayerNorm(WIDTH)
        self.out = nn.Linear(WIDTH, SOUND_COUNT + 1)
        self.sounding = nn.Linear(WIDTH, SOUND_COUNT)

    @classmethod
    @torch.no_grad()
    def agreeing_with(cls, listener: Listener) -> "Checker":
        """An untrained checker that says just what the listener says."""
        model = cls().to(listener.out.weight.device)
        model.norm.load_state_dict(listener.norm.state_dict())
        model.out.load_state_dict(listener.out.state_dict())
        for weight in (*model.from_whisper.parameters(), model.from_listener.weight):
            weight.zero_()
        model.from_listener.weight.diagonal().copy_(_CARRY / listener.norm.weight)
        model.from_listener.bias.copy_(-_CARRY * listener.norm.bias / listener.norm.weight)
        return model

    def forward(self, whispered: Tensor, listened: Tensor) -> tuple[Tensor, Tensor]:
        x = self.from_whisper(whispered) + self.from_listener(listened)
        for block in self.blocks:
            x = block(functional.pad(x, (0, 0, 0, _REACH)))[:, _REACH:]
        x = self.norm(x)
        return self.out(x), self.sounding(x)


@torch.no_grad()
def listened(listener: Listener, bands: Tensor) -> Tensor:
    top, middle = listener.encode(bands)
    return torch.cat([top, functional.layer_norm(middle, [WIDTH])], -1)


def export_checker(model: Checker, listener: Listener, path: Path, quantise: bool = True) -> None:
    g = Graph()
    padded = g.op("Pad", "samples", [0, listener.ahead * FRAME])
    state = g.op("ConstantOfShape", [sum(export_listener.state_rows(listener)), WIDTH])
    top, middle, _ = export_listener.encode(g, listener, padded, state)
    middle = g.op(
        "LayerNormalization", g.rows(middle, min(listener.ahead, listener.middle)), np.ones(WIDTH)
    )
    top = g.rows(top, listener.ahead)
    frames = g.count(top)
    both = g.op("Concat", top, g.op("Flatten", g.op("Gather", middle, frames)), axis=1)
    x = g.op(
        "Add",
        g.linear(whisper.encode(g, "samples"), model.from_whisper),
        g.linear(both, model.from_listener),
    )
    taps = g.op("Add", frames, np.arange(KERNEL))
    for block in model.blocks:
        assert isinstance(block, Block)
        joined = g.op("Pad", x, [_REACH, 0, _REACH, 0])
        x = g.op("Add", x, export_listener.block_change(g, block, joined, taps))
    outputs = export_listener.frames(g, g.linear(g.norm(x, model.norm), model.out, exact=True))
    g.save(path, {"samples": ["samples"]}, outputs, quantise)
