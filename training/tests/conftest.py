import numpy as np
import pytest
import torch

from training.audio import RATE

torch.set_num_threads(1)


@pytest.fixture(scope="session")
def samples():
    """Ten seconds of a buzz that wanders in pitch and comes and goes, over hiss."""
    time = np.arange(10 * RATE) / RATE
    buzz = (140 * time + 6 * np.sin(3 * time)) % 1 - 0.5
    hiss = np.random.default_rng(0).normal(0, 0.003, len(time))
    return (0.2 * buzz * np.sin(7 * time).clip(0) + hiss).astype(np.float32)
