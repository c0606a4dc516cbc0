import numpy as np
import pytest
import torch
from transformers import WhisperConfig, WhisperFeatureExtractor, WhisperModel

from training import whisper
from training.audio import RATE
from training.checker import Checker, export_checker, listened
from training.export_listener import export_listener
from training.exported import exported_checker, exported_listener
from training.features import features
from training.graph import Graph, open_session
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


def test_the_shipped_listener_is_the_checkpoint_in_8_bits(listener, samples, tmp_path):
    shipped = exported_listener(WEIGHTS / "listener.onnx")(samples)
    export_listener(listener, tmp_path / "fresh.onnx")
    assert np.abs(shipped - exported_listener(tmp_path / "fresh.onnx")(samples)).mean() < 0.1
    assert np.abs(shipped - listener.hear(samples)[: len(shipped)]).mean() < 0.3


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


def test_an_untrained_checker_agrees_with_the_listener(listener, samples):
    bands = torch.from_numpy(features(samples))[None]
    whispered = torch.ones(1, 250, whisper.FRAME_WIDTH)
    checked = Checker.agreeing_with(listener)(whispered, listened(listener, bands))[0]
    # Only the listener's upper blocks see the frames that lie before the audio.
    torch.testing.assert_close(checked[:, 50:], listener(bands)[0][:, 50:], atol=1e-3, rtol=0)


def test_whispers_export_equals_pytorch(samples, tmp_path, monkeypatch):
    torch.manual_seed(0)
    heads = {"encoder_attention_heads": 8, "decoder_attention_heads": 8}
    layers = {"encoder_layers": 2, "decoder_layers": 0}
    model = WhisperModel(WhisperConfig(d_model=512, max_source_positions=500, **heads, **layers))
    extractor = WhisperFeatureExtractor(chunk_length=10)
    monkeypatch.setattr(WhisperModel, "from_pretrained", lambda _: model)
    monkeypatch.setattr(WhisperFeatureExtractor, "from_pretrained", lambda _: extractor)
    g, path = Graph(), tmp_path / "whisper.onnx"
    g.save(path, {"samples": ["n"]}, {whisper.encode(g, "samples"): ["frames", "width"]}, False)

    bands = extractor(samples, sampling_rate=RATE, return_tensors="pt").input_features
    expected = model.eval().encoder(bands - bands.max() + 1.3)[0].detach().reshape(250, -1)
    exported = open_session(path).run(None, {"samples": samples})[0]
    # Whisper mirrors the audio at its ends, and the graph adds silence.
    np.testing.assert_allclose(exported[2:-2], expected[2:-2], atol=0.02)
