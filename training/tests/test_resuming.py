import pytest
import torch

from training import whisper
from training.checker import GAIN, Checker, listened
from training.errors import DataError
from training.features import features
from training.listener import WIDTH, Listener
from training.project import CHECKPOINTS
from training.train_checker import give_head_start


def test_a_checkpoint_of_another_shape_says_what_to_do(tmp_path):
    other = Listener(depth=1)
    other.first = torch.nn.Linear(2, 2)
    other.save(tmp_path / "listener.pt")
    with pytest.raises(DataError, match=r"another shape.*--out"):
        Listener.load(tmp_path / "listener.pt")


def test_the_head_start_finds_the_listeners_hearing_in_whispers(samples, tmp_path):
    listener = Listener.load(CHECKPOINTS / "listener.pt")
    bands = torch.from_numpy(features(samples))
    heard = listened(listener, bands[None])[0]
    mixing = torch.randn(WIDTH, whisper.FRAME_WIDTH, generator=torch.manual_seed(0))
    whispered = heard @ mixing / 1000 + 3
    torch.save([whispered, bands, None], tmp_path / "0.pt")

    checker = Checker.agreeing_with(listener)
    give_head_start(checker, listener, [tmp_path / "0.pt"])
    wanted = heard - heard.mean(0)
    assert (GAIN * checker.from_whisper(whispered) - wanted).norm() < 0.1 * wanted.norm()
