"""Checkpoints: a network's shape and its weights, in half precision to keep commits small."""

from pathlib import Path
from typing import Self

import torch
from torch import nn

from .errors import DataError


class Saveable(nn.Module):
    def __init__(self, **shape: int) -> None:
        super().__init__()
        self._shape = shape

    def save(self, path: Path) -> None:
        weights = {name: value.half().cpu() for name, value in self.state_dict().items()}
        part = path.with_suffix(".part")
        torch.save({**self._shape, "weights": weights}, part)
        part.replace(path)

    @classmethod
    def load(cls, path: Path) -> Self:
        shape = torch.load(path)
        weights = shape.pop("weights")
        model = cls(**shape)
        try:
            model.load_state_dict(weights)
        except RuntimeError as error:
            raise DataError(
                f"{path} holds a network of another shape. "
                "Give --out a new folder, to start from the project's own weights."
            ) from error
        return model
