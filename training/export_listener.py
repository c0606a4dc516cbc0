"""Writes the listener as one streaming ONNX graph: samples and state in, frames and state out.

A stream starts from a state of zeros, and its first `ahead` frames lie before the audio.
"""

from pathlib import Path
from typing import Any

import numpy as np
from scipy.linalg import block_diag

from . import features as f
from .graph import END, Graph, Shapes
from .listener import KERNEL, MEMORY_AT, MEMORY_DECAY, SPREAD, WIDTH, Block, Listener, Memory
from .text import SOUND_COUNT

_BANK = np.hstack([f.PLAIN_BANK, f.NARROW_BANK, f.WIDE_BANK])
_BANDS = _BANK.shape[1]
_ECHO_SPAN = max(f.ECHO_HOPS)
# The last samples, the running sums with their weight, the last spectra and two rows of features.
_FEATURE_STATE = [f.HISTORY, _BANDS + 1, _ECHO_SPAN * f.BINS, 2 * f.FEATURES]
_FEATURE_ROWS = sum(_FEATURE_STATE) // WIDTH + 1
_SPARE = _FEATURE_ROWS * WIDTH - sum(_FEATURE_STATE)


def state_rows(depth: int) -> list[int]:
    return [_FEATURE_ROWS, SPREAD, 1] + [KERNEL - 1] * depth


def spectrum(g: Graph, padded: str, hops: str, taper: Any, size: int, bins: int) -> str:
    """The powers in a window that starts at each of `hops`."""
    halves = g.op("Add", g.op("Mul", hops, 2), np.arange(len(taper) * 2 // f.HOP))
    windows = g.op("Gather", g.op("Reshape", padded, [-1, f.HOP // 2]), halves)
    # The runtime works the waves out once, when it loads the graph. Stored, they'd take 0.7 MB.
    turns = g.op("Mul", np.arange(len(taper))[:, None], np.tile(np.arange(bins), 2))
    turns = g.op("Mod", g.op("Add", turns, np.repeat([0, size // 4], bins)), size)
    waves = g.op("Sin", g.op("Mul", g.op("Cast", turns, to=1), 2 * np.pi / size))
    parts = g.op("MatMul", g.op("Flatten", windows), g.op("Mul", waves, taper[:, None]))
    return g.op("Add", *g.split(g.op("Mul", parts, parts), [bins, bins], 1))


def _fading_sums(g: Graph, rows: str, counts: str, before: str, decay: float) -> str:
    """A cumulative sum stands in for the recursion. It overflows past two minutes in one call."""
    fade = g.op("Pow", decay, counts)
    grown = g.op("CumSum", g.op("Div", rows, fade), 0)
    return g.op("Mul", g.op("Add", grown, g.op("Mul", before, decay)), fade)


def _running_means(g: Graph, bands: str, hops: str, sums: str) -> tuple[str, str]:
    # One more band is always 1, so that its running sum is the weight of the others' sums.
    amplitudes = g.op("Pad", g.op("Sqrt", bands), [0, 0, 0, 1], 1.0)
    sums = _fading_sums(g, amplitudes, hops, sums, f.DECAY)
    means = g.op("Div", *g.split(sums, [_BANDS, 1], 1))
    floors = (np.eye(count) + 1e-4 / count for count in (f.NARROW, f.WIDE))
    mixing = block_diag(np.full((f.PLAIN, f.PLAIN), 1 / f.PLAIN), *floors)
    return g.op("MatMul", g.op("Mul", means, means), mixing), g.rows(sums, -1)


def _fresh_bands(g: Graph, power: str, hops: str, earlier: str) -> tuple[str, str]:
    joined = g.op("Concat", g.op("Reshape", earlier, [-1, f.BINS]), power, axis=0)
    past = g.op("Gather", joined, g.op("Add", hops, _ECHO_SPAN - np.array(f.ECHO_HOPS)))
    echo = g.op("Mul", g.op("ReduceSum", past, [1], keepdims=0), f.ECHO_SHARE)
    fresh = g.op("Relu", g.op("Sub", power, echo))
    return g.op("MatMul", fresh, f.WIDE_BANK), g.rows(joined, -_ECHO_SPAN)


def _compressed(g: Graph, bands: str, means: str, fresh: str) -> str:
    relative = g.op("Div", bands, means)
    wide, wide_means = (g.op("Slice", x, [-f.WIDE], [END], [1]) for x in (relative, means))
    fresh = g.op("Div", fresh, wide_means)
    ratios = g.op("Concat", relative, g.op("Add", fresh, g.op("Mul", wide, 0.02)), axis=1)
    shape = g.op("Div", wide, g.op("ReduceMean", wide, axes=[1]))
    roots = g.op("Sqrt", g.op("Concat", shape, g.op("Sqrt", fresh), axis=1))
    counts = [f.PLAIN, f.NARROW + 2 * f.WIDE, f.WIDE, f.WIDE]
    logs = g.op("Log", g.op("Add", ratios, np.repeat([1e-5, 1e-3], counts[:2])))
    scaled = g.op("Mul", g.op("Concat", logs, roots, axis=1), np.repeat([0.4, 0.4, 2, 2.5], counts))
    return g.op("Add", scaled, np.repeat([1, 0.5, -1.7, -1.5], counts))


def _features(g: Graph, samples: str, state: str) -> tuple[str, str, str]:
    """The new features, the same after the two rows before them, and the next state."""
    history, sums, earlier, last, spare = g.split(
        g.op("Reshape", state, [-1]), [*_FEATURE_STATE, _SPARE]
    )
    padded = g.op("Concat", history, samples, axis=0)
    hops = g.count(g.op("Reshape", samples, [-1, f.HOP]))
    power = spectrum(g, padded, hops, f.WINDOW, f.FFT, f.BINS)
    bands = g.op("Gemm", power, _BANK, [1e-9])
    means, sums = _running_means(g, bands, hops, sums)
    fresh, earlier = _fresh_bands(g, power, hops, earlier)
    new = _compressed(g, bands, means, fresh)

    joined = g.op("Concat", g.op("Reshape", last, [2, f.FEATURES]), new, axis=0)
    kept = [g.op("Reshape", x, [-1]) for x in (sums, earlier, g.rows(joined, -2))]
    state = g.op("Concat", g.rows(padded, -f.HISTORY), *kept, spare, axis=0)
    return new, joined, g.op("Reshape", state, [_FEATURE_ROWS, WIDTH])


def _stacked(g: Graph, new: str, joined: str, count: int) -> str:
    return g.op("Flatten", g.op("Gather", joined, g.op("Add", g.count(new, 2), np.arange(count))))


def block_change(g: Graph, block: Block, joined: str, taps: str) -> str:
    """What a block adds. On a few frames, gathering them beats a grouped convolution."""
    weighed = g.op("Mul", g.op("Gather", joined, taps), g.half(block.time.weight[:, 0, 0].T))
    mixed = g.op("ReduceSum", weighed, [1], keepdims=0)
    hidden = g.op("Relu", g.linear(g.norm(mixed, block.norm), block.up))
    return g.linear(g.op("Mul", hidden, hidden), block.down)


def _remembered(g: Graph, memory: Memory, x: str, counts: str, sums: str) -> tuple[str, str]:
    hidden = g.op("Relu", g.linear(g.norm(x, memory.norm), memory.up))
    sums = _fading_sums(g, hidden, counts, sums, MEMORY_DECAY)
    change = g.dense(sums, memory.down.weight * (1 - MEMORY_DECAY), memory.down.bias)
    return g.op("Add", x, change), g.rows(sums, -1)


def encode(
    g: Graph, model: Listener, depth: int, samples: str, state: Any
) -> tuple[str, list[str]]:
    """What the first `depth` blocks make of the samples, and the parts of the next state."""
    feature_state, last, sums, *caches = g.split(state, state_rows(depth))
    bands, joined, feature_state = _features(g, samples, feature_state)
    x = g.op("Relu", g.linear(_stacked(g, bands, joined, 4), model.first))
    joined = g.op("Concat", g.op("Reshape", last, [1, -1]), x, axis=0)
    last, kept = g.op("Reshape", g.rows(x, -1), [SPREAD, WIDTH]), []
    x = g.linear(_stacked(g, x, joined, 3), model.second)
    counts = g.count(x)
    taps = g.op("Add", counts, np.arange(KERNEL))
    for at, (block, cache) in enumerate(zip(model.blocks[:depth], caches, strict=True)):
        assert isinstance(block, Block)
        if at == MEMORY_AT:
            x, sums = _remembered(g, model.memory, x, counts, sums)
        joined = g.op("Concat", cache, x, axis=0)
        kept.append(g.rows(joined, 1 - KERNEL))
        delayed = g.rows(joined, KERNEL - 1 - block.ahead, -block.ahead) if block.ahead else x
        x = g.op("Add", delayed, block_change(g, block, joined, taps))
    return x, [feature_state, last, sums, *kept]


def frames(g: Graph, logits: str) -> Shapes:
    """The output of both models: each sound's log-probability, then the probability of voice."""
    sounds, voice = g.split(logits, [SOUND_COUNT, 1], 1)
    g.op("Concat", g.op("LogSoftmax", sounds), g.op("Sigmoid", voice), axis=1, name="frames")
    return {"frames": ["frames", SOUND_COUNT + 1]}


def export_listener(model: Listener, path: Path, quantise: bool = True) -> None:
    g = Graph()
    x, kept = encode(g, model, len(model.blocks), "samples", "state")
    outputs = frames(g, g.linear(g.norm(x, model.norm), model.out, exact=True))
    g.op("Concat", *kept, axis=0, name="next")
    state: list[int | str] = [sum(state_rows(len(model.blocks))), WIDTH]
    g.save(path, {"samples": ["samples"], "state": state}, outputs | {"next": state}, quantise)
