"""A small builder of ONNX graphs. Written by hand, they have a fraction of a traced one's nodes."""

from pathlib import Path
from typing import Any

import numpy as np
import onnx
from onnx import TensorProto, helper, numpy_helper
from onnxruntime import InferenceSession, SessionOptions
from onnxruntime.quantization import quantize_dynamic
from torch import Tensor, nn

END = 2**31
Shapes = dict[str, list[int | str]]


def open_session(path: Path) -> InferenceSession:
    """On one thread, as the app runs it."""
    options = SessionOptions()
    options.intra_op_num_threads = 1
    return InferenceSession(path, options)


class Graph:
    """Values are names. Anything else that is handed to an operator becomes a constant."""

    def __init__(self) -> None:
        self._nodes: list[onnx.NodeProto] = []
        self._constants: list[TensorProto] = []
        self._quantisable: list[str] = []

    def op(self, kind: str, *inputs: Any, name: str = "", **attributes: Any) -> str:
        name = name or f"{kind}{len(self._nodes)}"
        self._add(kind, inputs, [name], attributes)
        return name

    def split(self, x: Any, sizes: list[int], axis: int = 0) -> list[str]:
        names = [f"Split{len(self._nodes)}.{part}" for part in range(len(sizes))]
        self._add("Split", (x, sizes), names, {"axis": axis})
        return names

    def rows(self, x: Any, start: int, end: int = END) -> str:
        return self.op("Slice", x, [start], [end])

    def count(self, x: str, step: int = 1) -> str:
        """0, step, 2 × step … up to the number of rows in `x`, as a column."""
        length = self.op("Gather", self.op("Shape", x), 0)
        return self.op("Unsqueeze", self.op("Range", 0, length, step), [1])

    def half(self, weights: Tensor) -> str:
        """Stored in 16 bits, as in the checkpoints. The runtime widens them once, on loading."""
        return self.op("Cast", self._constant(weights, np.float16), to=TensorProto.FLOAT)

    def dense(self, x: str, weight: Tensor, bias: Tensor | None = None, exact: bool = False) -> str:
        product = self.op("MatMul", x, weight.T)
        if not exact:
            self._quantisable.append(product)
        return product if bias is None else self.op("Add", product, self.half(bias))

    def linear(self, x: str, layer: nn.Linear, exact: bool = False) -> str:
        return self.dense(x, layer.weight, layer.bias, exact)

    def norm(self, x: str, layer: nn.LayerNorm) -> str:
        return self.op("LayerNormalization", x, self.half(layer.weight), self.half(layer.bias))

    def save(self, path: Path, inputs: Shapes, outputs: Shapes, quantise: bool) -> None:
        ins, outs = (
            [helper.make_tensor_value_info(name, TensorProto.FLOAT, side[name]) for name in side]
            for side in (inputs, outputs)
        )
        graph = helper.make_graph(self._nodes, path.stem, ins, outs, self._constants)
        model = helper.make_model(graph, opset_imports=[helper.make_opsetid("", 17)], ir_version=8)
        part = path.with_suffix(".part")
        if quantise:
            # Seven bits, because x86 processors without VNNI overflow on eight.
            quantize_dynamic(
                model,
                part,
                per_channel=True,
                reduce_range=True,
                nodes_to_quantize=self._quantisable,
            )
        else:
            onnx.save(model, part)
        part.replace(path)

    def _add(
        self, kind: str, inputs: tuple[Any, ...], outputs: list[str], attributes: dict[str, Any]
    ) -> None:
        names = [x if isinstance(x, str) else self._constant(x) for x in inputs]
        self._nodes.append(helper.make_node(kind, names, outputs, outputs[0], **attributes))

    def _constant(self, value: Any, real: type = np.float32) -> str:
        array = np.asarray(value.detach().cpu() if isinstance(value, Tensor) else value)
        array = array.astype(real if array.dtype.kind == "f" else np.int64)
        self._constants.append(numpy_helper.from_array(array, f"constant{len(self._constants)}"))
        return self._constants[-1].name
