import numpy as np

from training.features import FRAME
from training.loss import expected_marks
from training.text import SOUND_COUNT

SAID = np.array([[5, 4, 7], [5, 7, 10], [29, 10, 13], [8, 13, 16]]) * [1, FRAME, FRAME]


def test_the_expected_marks_are_the_gradient_of_the_loss():
    dice = np.random.default_rng(0)
    heard = dice.dirichlet(np.ones(SOUND_COUNT), 40).astype(np.float32)
    nudge = dice.normal(0, 0.003, heard.shape).astype(np.float32)
    rise = (
        expected_marks(heard * np.exp(nudge), SAID)[1]
        - expected_marks(heard / np.exp(nudge), SAID)[1]
    )
    np.testing.assert_allclose(rise, -2 * (expected_marks(heard, SAID)[0] * nudge).sum(), rtol=0.01)


def test_a_late_mark_costs_more():
    def loss(delay):
        path = np.zeros(40, int)
        path[SAID[:, 1] // FRAME + delay] = SAID[:, 0]
        return expected_marks(np.eye(SOUND_COUNT, dtype=np.float32)[path] + 1e-9, SAID)[1]

    assert loss(3) < 0.01 < loss(6) < loss(9)
