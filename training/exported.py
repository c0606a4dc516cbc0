"""Runs the exported models as speech/ does, so that figures are those of the shipped files."""

from collections.abc import Callable
from pathlib import Path

import numpy as np

from .audio import Floats
from .checker import WINDOW_FRAMES
from .features import FRAME
from .graph import open_session
from .listener import AHEAD
from .text import SOUND_COUNT

Hear = Callable[[Floats], Floats]

_MARGIN_FRAMES = 25


def exported_listener(path: Path, block_frames: int = 3) -> Hear:
    session, block = open_session(path), block_frames * FRAME

    def hear(samples: Floats) -> Floats:
        state, heard = np.zeros(session.get_inputs()[1].shape, np.float32), []
        padded = np.pad(samples, (0, AHEAD * FRAME + -len(samples) % FRAME))
        for at in range(0, len(padded), block):
            frames, state = session.run(None, {"samples": padded[at : at + block], "state": state})
            heard.append(frames)
        return np.vstack(heard)[AHEAD:, :SOUND_COUNT]

    return hear


def exported_checker(path: Path) -> Hear:
    session, size = open_session(path), WINDOW_FRAMES * FRAME

    def hear(samples: Floats) -> Floats:
        count = -(-len(samples) // FRAME)
        heard = np.empty((count + WINDOW_FRAMES, SOUND_COUNT), np.float32)
        for at in range(0, max(1, count - 2 * _MARGIN_FRAMES), WINDOW_FRAMES - 2 * _MARGIN_FRAMES):
            window, given = samples[at * FRAME :][:size], min(at, _MARGIN_FRAMES)
            frames = session.run(None, {"samples": np.pad(window, (0, size - len(window)))})[0]
            heard[at + given : at + WINDOW_FRAMES] = frames[given:, :SOUND_COUNT]
        return heard[:count]

    return hear


def exported_models(folder: Path) -> dict[str, Hear]:
    return {
        "listener": exported_listener(folder / "listener.onnx"),
        "checker": exported_checker(folder / "checker.onnx"),
    }
