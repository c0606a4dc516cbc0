"""The training loop: Muon for the hidden matrices, AdamW for the rest, for a set time."""

import copy
import time
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import NamedTuple, TypeVar

import numpy as np
import torch
from numpy.random import Generator
from torch import Tensor, nn

Model = TypeVar("Model", bound=nn.Module)

_WARM_UP_STEPS = 40
_REPORT_SECONDS = 180
# Each step of this polynomial pushes a matrix's singular values towards 1.
_NEWTON_SCHULZ = [
    (8.16, -22.48, 15.88),
    (4.04, -2.81, 0.5),
    (3.89, -2.77, 0.506),
    (3.29, -2.37, 0.464),
]


class Lesson(NamedTuple):
    loss: Tensor
    ctc: float
    sounds: int


class Learnt(NamedTuple):
    gradients: tuple[Tensor, ...]
    ctc: float
    sounds: int


class Schedule(NamedTuple):
    minutes: float
    # The rate falls from here to nothing, so a stopped run resumes from the last rate it printed.
    rate: float
    threads: int
    lessons_per_thread: int = 2


@torch.no_grad()
def _muon_step(weight: Tensor, gradient: Tensor, momentum: Tensor, rate: float) -> None:
    """Steps along the orthogonalised momentum, iterating on its small Gram matrix for speed.

    PyTorch's own Muon works in bfloat16, which is ten times slower on most processors.
    """
    step = gradient.lerp(momentum.lerp_(gradient, 0.05), 0.95)
    tall = step.shape[0] > step.shape[1]
    gram = step.T @ step if tall else step @ step.T
    scale = float(gram.norm()) * 1.04 + 1e-20
    gram /= scale
    whitening = None
    for index, (a, b, c) in enumerate(_NEWTON_SCHULZ):
        factor = torch.addmm(gram, gram, gram, beta=b, alpha=c)
        factor.diagonal().add_(a)
        whitening = factor if whitening is None else factor @ whitening
        if index < len(_NEWTON_SCHULZ) - 1:
            gram = factor @ gram @ factor
    assert whitening is not None
    size = rate * 0.2 * (max(weight.shape) / scale) ** 0.5
    left, right = (step, whitening.T) if tall else (whitening, step)
    weight.addmm_(left, right, beta=1 - 0.1 * rate, alpha=-size)


class _Optimiser:
    """Each thread learns from its own lessons on one core, which beats sharing out each product."""

    def __init__(self, model: nn.Module, schedule: Schedule) -> None:
        self.weights = list(model.parameters())
        self._momenta: dict[Tensor, Tensor] = {
            w: torch.zeros_like(w) for w in self.weights if w.ndim == 2 and min(w.shape) > 64
        }
        self._adam = torch.optim.AdamW(
            [w for w in self.weights if w not in self._momenta], fused=True
        )
        self._pool = ThreadPoolExecutor(
            schedule.threads, initializer=torch.set_flush_denormal, initargs=(True,)
        )
        self._dice = np.random.default_rng().spawn(schedule.threads * schedule.lessons_per_thread)

    def learn(self, teach: Callable[[Generator], Lesson]) -> list[Learnt]:
        def one(dice: Generator) -> Learnt:
            lesson = teach(dice)
            gradients = torch.autograd.grad(lesson.loss / 1000, self.weights)
            return Learnt(gradients, lesson.ctc, lesson.sounds)

        return list(self._pool.map(one, self._dice))

    def step(self, lessons: list[Learnt], rate: float) -> None:
        def apply(weight: Tensor, first: Tensor, *others: Tensor) -> None:
            gradient = sum(others, first)
            if weight in self._momenta:
                _muon_step(weight, gradient, self._momenta[weight], rate)
            else:
                weight.grad = torch.empty_like(weight).copy_(gradient)

        list(self._pool.map(apply, self.weights, *(lesson.gradients for lesson in lessons)))
        self._adam.param_groups[0]["lr"] = rate
        self._adam.step()


def fit(
    model: Model,
    teach: Callable[[Generator], Lesson],
    schedule: Schedule,
    keep: Callable[[Model], None],
) -> Model:
    """Returns the running average of the weights, and hands it to `keep` every few minutes."""
    optimiser, average = _Optimiser(model, schedule), copy.deepcopy(model).requires_grad_(False)
    start = reported = time.monotonic()
    step, scores = 0, []
    while (done := (time.monotonic() - start) / 60 / schedule.minutes) < 1:
        step += 1
        rate = schedule.rate * min(step / _WARM_UP_STEPS, 1.02 - done)
        lessons = optimiser.learn(teach)
        optimiser.step(lessons, rate)
        scores += [(lesson.ctc, lesson.sounds) for lesson in lessons]
        for mean, weight in zip(average.parameters(), optimiser.weights, strict=True):
            mean.lerp_(weight.detach(), max(0.007, min(1, 5 / step)))
        if time.monotonic() - reported > _REPORT_SECONDS:
            ctc, sounds = np.sum(scores, 0)
            print(
                f"{done:.0%}  step {step}  rate {rate:.2e}  loss {ctc / sounds:.3f}",
                flush=True,
            )
            keep(average)
            reported, scores = time.monotonic(), []
    keep(average)
    return average
