"""Where the project keeps its weights, and its pronunciation."""

import subprocess
import tempfile
from pathlib import Path

from .text import Pronunciation

PROJECT = Path(__file__).parent.parent
CHECKPOINTS = PROJECT / "training/checkpoints"
WEIGHTS = PROJECT / "speech/weights"


def app_pronunciation(*others: Path) -> Pronunciation:
    """Labels come from the app's own rules, so that the two can't disagree."""
    subprocess.run(["npm", "run", "--silent", "assets"], cwd=PROJECT, check=True)
    with tempfile.TemporaryDirectory() as folder:
        tables = {
            "scripts/pronunciation/export.ts": Path(folder, "quran.json"),
            "scripts/pronunciation/exportWords.ts": Path(folder, "words.json"),
        }
        for script, table in tables.items():
            subprocess.run(["npx", "tsx", script, table], cwd=PROJECT, check=True)
        return Pronunciation(*tables.values(), *others)
