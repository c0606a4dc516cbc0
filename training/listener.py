"""The live model: a streaming convolutional network that names a sound every 40 ms."""

import numpy as np
import torch
from torch import Tensor, nn
from torch.nn import functional

from .audio import Floats
from .features import FEATURES, FRAME, features
from .saveable import Saveable
from .text import SOUND_COUNT

KERNEL = 11
WIDTH = 192
# The first layer is this many times as wide, since what it drops is lost for good.
SPREAD = 2
AHEAD = 8
# The memory comes before this block, and keeps this share of itself from frame to frame.
MEMORY_AT, MEMORY_DECAY = 3, 0.985


class Block(nn.Module):
    """Mixes each channel over time, then the channels. Its output runs `ahead` frames late."""

    def __init__(self, width: int, ahead: int) -> None:
        super().__init__()
        self.ahead = ahead
        self.time = nn.Conv2d(width, width, (1, KERNEL), groups=width, bias=False)
        self.norm = nn.LayerNorm(width)
        self.up = nn.Linear(width, 3 * width)
        self.down = nn.Linear(3 * width, width)
        nn.init.zeros_(self.down.weight)
        nn.init.zeros_(self.down.bias)

    def forward(self, x: Tensor) -> Tensor:
        padded = functional.pad(x, (0, 0, KERNEL - 1, 0))
        # As a channels-last picture one row high, the convolution needs no copy.
        mixed = self.time(padded[:, None].permute(0, 3, 1, 2)).permute(0, 2, 3, 1).squeeze(1)
        change: Tensor = self.down(self.up(self.norm(mixed).flatten(0, 1)).relu_().square())
        delayed = padded[:, KERNEL - 1 - self.ahead : -self.ahead] if self.ahead else x
        return delayed + change.view_as(x)


class Memory(nn.Module):
    """Adds a fading impression of the last few seconds, by which to allow for voice and room."""

    def __init__(self, width: int) -> None:
        super().__init__()
        self.norm = nn.LayerNorm(width)
        self.up = nn.Linear(width, width)
        self.down = nn.Linear(width, width)

    def forward(self, x: Tensor) -> Tensor:
        frames = torch.arange(x.shape[1], dtype=torch.float64, device=x.device)
        fade = MEMORY_DECAY ** frames[:, None]
        sums = (self.up(self.norm(x)).relu() / fade).cumsum(1) * fade
        change: Tensor = self.down(sums.float() * (1 - MEMORY_DECAY))
        return x + change


def _stacked(x: Tensor, count: int) -> Tensor:
    """Halves the rate: each new row holds the last `count` rows."""
    padded = functional.pad(x, (0, 0, count - 2, 0))
    return padded.unfold(1, count, 2).transpose(2, 3).flatten(2)


class Listener(Saveable):
    def __init__(self, depth: int = 13, ahead: int = AHEAD) -> None:
        super().__init__(depth=depth, ahead=ahead)
        self.ahead, self.middle = ahead, max(ahead, 2 * depth // 3)
        self.first = nn.Linear(4 * FEATURES, SPREAD * WIDTH)
        self.second = nn.Linear(3 * SPREAD * WIDTH, WIDTH)
        self.blocks = nn.ModuleList(Block(WIDTH, int(i < ahead)) for i in range(depth))
        self.memory = Memory(WIDTH)
        self.norm = nn.LayerNorm(WIDTH)
        self.out = nn.Linear(WIDTH, SOUND_COUNT + 1)
        self.sounding = nn.Sequential(nn.LayerNorm(WIDTH), nn.Linear(WIDTH, SOUND_COUNT))

    def lower(self, bands: Tensor) -> Tensor:
        """What the blocks up to the middle make of it. They do all the looking ahead."""
        x: Tensor = self.second(_stacked(self.first(_stacked(bands, 4)).relu(), 3))
        x = functional.pad(x, (0, 0, 0, self.ahead))
        for at, block in enumerate(self.blocks[: self.middle]):
            x = block(self.memory(x) if at == MEMORY_AT else x)
        return x

    def forward(self, bands: Tensor) -> tuple[Tensor, Tensor]:
        """Logits of each sound's mark, then of voice; and, for training, of what is sounding."""
        x = middle = self.lower(bands)
        for block in self.blocks[self.middle :]:
            x = block(x)
        return self.out(self.norm(x[:, self.ahead :])), self.sounding(middle[:, self.ahead :])

    @torch.no_grad()
    def hear(self, samples: Floats) -> Floats:
        """A whole recording's log-probabilities, with a little silence after it."""
        padded = np.pad(samples, (0, 10 * FRAME - len(samples) % FRAME))
        bands = torch.from_numpy(features(padded))[None].to(self.out.weight.device)
        return self.forward(bands)[0][0, :, :SOUND_COUNT].log_softmax(-1).cpu().numpy()
