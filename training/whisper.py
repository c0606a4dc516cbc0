"""Whisper's encoder as an 8-bit ONNX graph. It has heard the voices that our recordings lack."""

from typing import Any

import numpy as np

from .export_listener import spectrum
from .features import HOP
from .graph import Graph

NAME = "openai/whisper-base"
_WIDTH, _HEADS, _WINDOW = 512, 8, 400
# It gives a row every 20 ms, so two make a frame.
FRAME_WIDTH = 2 * _WIDTH


def _bands(g: Graph, samples: str, bank: Any) -> str:
    """Whisper's own log-mel bands, at the same level however loud the recording is."""
    padded = g.op("Pad", samples, [_WINDOW // 2] * 2)
    hops = g.count(g.op("Reshape", samples, [-1, HOP]))
    bins = spectrum(g, padded, hops, np.hanning(_WINDOW + 1)[:-1], _WINDOW, len(bank))
    power = g.op("Log", g.op("Max", g.op("MatMul", bins, bank), 1e-14))
    relative = g.op("Sub", power, g.op("Max", g.op("ReduceMax", power), np.log(1e-5)))
    return g.op("Add", g.op("Max", g.op("Mul", relative, 1 / np.log(1e4)), -2.0), 1.3)


def _gelu(g: Graph, x: str) -> str:
    gate = g.op("Add", g.op("Erf", g.op("Div", x, np.sqrt(2))), 1.0)
    return g.op("Mul", g.op("Mul", x, gate), 0.5)


def _convolve(g: Graph, x: str, layer: Any) -> str:
    taps = g.op("Add", g.count(x, layer.stride[0]), np.arange(3))
    rows = g.op("Flatten", g.op("Gather", g.op("Pad", x, [1, 0, 1, 0]), taps))
    return _gelu(g, g.dense(rows, layer.weight.transpose(1, 2).flatten(1), layer.bias))


def _levelled_linear(g: Graph, x: str, layer: Any) -> str:
    """A few frames hold huge values here, which would leave the rest few of their 8 bits."""
    peaks = g.op("Max", g.op("ReduceMax", x, axes=[1]), 0.1)
    product = g.dense(g.op("Div", x, peaks), layer.weight)
    return g.op("Add", g.op("Mul", product, peaks), layer.bias)


def _attend(g: Graph, x: str, layer: Any) -> str:
    def heads(projected: str, order: list[int]) -> str:
        return g.op("Transpose", g.op("Reshape", projected, [0, _HEADS, -1]), perm=order)

    query = g.dense(x, layer.q_proj.weight * layer.scaling, layer.q_proj.bias * layer.scaling)
    key = g.dense(x, layer.k_proj.weight)
    weights = g.op("Softmax", g.op("MatMul", heads(query, [1, 0, 2]), heads(key, [1, 2, 0])))
    mixed = g.op("MatMul", weights, heads(g.linear(x, layer.v_proj), [1, 0, 2]))
    return g.linear(g.op("Flatten", g.op("Transpose", mixed, perm=[1, 0, 2])), layer.out_proj)


def encode(g: Graph, samples: str) -> str:
    # Importing transformers takes seconds, which the listener's commands needn't wait for.
    from transformers import WhisperFeatureExtractor, WhisperModel

    encoder: Any = WhisperModel.from_pretrained(NAME).encoder
    x = _bands(g, samples, WhisperFeatureExtractor.from_pretrained(NAME).mel_filters)
    x = _convolve(g, _convolve(g, x, encoder.conv1), encoder.conv2)
    angles = g.op("Mul", g.op("Cast", g.count(x), to=1), np.geomspace(1, 1e-4, _WIDTH // 2))
    x = g.op("Add", x, g.op("Concat", g.op("Sin", angles), g.op("Cos", angles), axis=1))
    for layer in encoder.layers:
        x = g.op("Add", x, _attend(g, g.norm(x, layer.self_attn_layer_norm), layer.self_attn))
        hidden = _gelu(g, g.linear(g.norm(x, layer.final_layer_norm), layer.fc1))
        x = g.op("Add", x, _levelled_linear(g, hidden, layer.fc2))
    return g.op("Reshape", g.norm(x, encoder.layer_norm), [-1, FRAME_WIDTH])
