import numpy as np
import pytest

from training.audio import RATE
from training.corpus import Clip
from training.manner import Manner, say
from training.revoice import find_pulses
from training.speech import Piece, passage
from training.text import BLANK, to_sounds


@pytest.fixture
def clip():
    """Three words on one buzz. The first two are joined, and a breath comes before the third."""
    tenths = [1, 1, 1, 0, 1, 1, 5, 1, 1, 1]
    edges = np.cumsum([0, *tenths]) * RATE // 10
    pcm = (9000 * np.exp(-(np.arange(edges[-1]) % 120) / 20) - 1500).astype(np.int16)
    sounds = np.array(list(to_sounds("_مA_لA_يA_")))
    return Clip("", pcm, find_pulses(pcm), sounds, edges, period=120, loudness=2000)


def test_a_passage_starts_at_any_breath_and_nowhere_else(clip):
    dice = np.random.default_rng(0)
    assert {passage([clip], dice)[0].start for _ in range(30)} == {0, 7}


def test_a_halt_between_joined_words_is_silent_and_moves_their_labels(clip):
    out = np.zeros(RATE, np.float32)
    said = say(out, 0, Piece(clip, 1, 6), Manner(halts=1), np.random.default_rng(0))
    assert bytes(each.sound for each in said if each.sound != BLANK) == to_sounds("مAلA")
    halt = out[said[1].end + 200 : said[2].start - 200]
    assert len(halt) > 0 and not halt.any()
    assert all(out[each.start : each.end].std() > 0.5 for each in said)
