import numpy as np
import pytest
import torch

from training import whisper
from training.checker import Checker, export_checker, listened
from training.export_listener import export_listener
from training.exported import exported_checker, exported_listener
from training.features import features
from training.listener import Listener
from training.project import CHECKPOINTS, WEIGHTS
from training.text import SOUND_COUNT


@pytest.fixture(scope="module")
def listener():
    return Listener.load(CHECKPOINTS / "listener.pt")


@pytest.fixture(scope="module")
def unquantised(listener, tmp_path_factory):
    path = tmp_path_factory.mktemp("export") / "listener.onnx"
    export_listener(listener, path, quantise=False)
    return path


def test_the_listeners_export_equals_pytorch(listener, unquantised, samples):
    heard = exported_listener(unquantised)(samples)
    np.testing.assert_allclose(heard, listener.hear(samples)[: len(heard)], atol=0.02)


@pytest.mark.parametrize("block_frames", [1, 3, 17])
def test_streamed_equals_whole(unquantised, samples, block_frames):
    whole = exported_listener(unquantised, block_frames=1000)(samples)
    streamed = exported_listener(unquantised, block_frames)(samples)
    np.testing.assert_allclose(streamed, whole, atol=0.02)


def test_the_shipped_listener_is_the_checkpoint_in_8_bits(listener, samples):
    shipped = exported_listener(WEIGHTS / "listener.onnx")(samples)
    assert np.abs(shipped - listener.hear(samples)[: len(shipped)]).mean() < 0.15


def test_the_checkers_export_equals_pytorch(listener, samples, tmp_path, monkeypatch):
    whispered = torch.randn(250, whisper.FRAME_WIDTH, generator=torch.manual_seed(0))
    monkeypatch.setattr(whisper, "encode", lambda g, _: g.op("Identity", whispered))
    checker = Checker.load(CHECKPOINTS / "checker.pt").requires_grad_(False)
    export_checker(checker, listener, tmp_path / "checker.onnx", quantise=False)

    bands = torch.from_numpy(features(samples))[None]
    logits = checker(whispered[None], listened(listener, bands))[0][0, :, :SOUND_COUNT]
    heard = exported_checker(tmp_path / "checker.onnx")(samples)
    # At the end the graph looks ahead into silence, and PyTorch into zeros.
    np.testing.assert_allclose(heard[:-40], logits.log_softmax(-1)[:-40], atol=0.02)
