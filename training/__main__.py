"""Trains the models on a folder of recordings, from the committed weights, and exports them."""

import argparse
import sys
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import torch
from threadpoolctl import threadpool_limits

from .acoustics import SOURCES
from .checker import Checker, export_checker
from .corpus import prepare
from .errors import DataError
from .evaluate import evaluate
from .export_listener import export_listener
from .exported import exported_checker, exported_listener
from .fit import Schedule
from .listener import Listener
from .project import CHECKPOINTS, WEIGHTS, app_pronunciation
from .train_checker import fill_stock, train_checker
from .train_listener import train_listener


def _options() -> argparse.Namespace:
    parser = argparse.ArgumentParser(
        "python -m training",
        description=__doc__,
        formatter_class=argparse.ArgumentDefaultsHelpFormatter,
    )
    add = parser.add_argument
    add("data", type=Path, help="laid out as docs/training.md says")
    add("--minutes", type=float, default=60, help="for the listener; 0 leaves it as it is")
    add("--checker-minutes", type=float, default=15, help="for the checker; 0 leaves it as it is")
    add("--stock", type=int, default=7200, help="ten-second examples for the checker, 0.8 MB each")
    add("--rate", type=float, default=2e-3, help="the learning rate at the start")
    add("--threads", type=int, default=2, help="cores to use")
    add("--out", type=Path, help="a folder to write to, in place of the project's own weights")
    options = parser.parse_args()
    if missing := [name for name in ("voices", *SOURCES) if not (options.data / name).is_dir()]:
        parser.error(f"{options.data} lacks these folders: {', '.join(missing)}")
    return options


def _latest(checkpoint: Path) -> Path:
    return checkpoint if checkpoint.exists() else CHECKPOINTS / checkpoint.name


def main() -> None:
    options = _options()
    data, checkpoints, weights = options.data, options.out or CHECKPOINTS, options.out or WEIGHTS
    weights.mkdir(parents=True, exist_ok=True)
    # The work is shared out among Python's threads, each on one core.
    torch.set_num_threads(1)
    threadpool_limits(1)
    sys.setswitchinterval(0.0005)
    pool = ThreadPoolExecutor(options.threads)
    device = "cuda" if torch.cuda.is_available() else "cpu"

    pronunciation = app_pronunciation(*data.glob("pronunciations/*.json"))
    listener = Listener.load(_latest(checkpoints / "listener.pt")).to(device)
    checker = Checker.load(_latest(checkpoints / "checker.pt")).to(device)
    prepare(data, listener, pronunciation, pool)
    if options.minutes > 0:
        schedule = Schedule(options.minutes, options.rate, options.threads)
        listener = train_listener(
            listener, data, pronunciation, schedule, checkpoints / "listener.pt"
        )
        export_listener(listener, weights / "listener.onnx")
        evaluate(exported_listener(weights / "listener.onnx"), data)
        checker = Checker.agreeing_with(listener)
        checker.save(checkpoints / "checker.pt")
    if options.checker_minutes > 0:
        fill_stock(data, pronunciation, options.stock, pool)
        schedule = Schedule(options.checker_minutes, options.rate, options.threads)
        checker = train_checker(checker, listener, data, schedule, checkpoints / "checker.pt")
        export_checker(checker, listener, weights / "checker.onnx")
        evaluate(exported_checker(weights / "checker.onnx"), data)


if __name__ == "__main__":
    try:
        main()
    except DataError as error:
        sys.exit(str(error))
