"""What a recording should say: its file's name, looked up in the app's own pronunciation."""

import json
import re
from pathlib import Path
from typing import Any, NamedTuple

from .errors import DataError

SOUNDS = "_ءبتثجحخدذرزسشصضطظعغفقكلمنهويaiuAIUN"
SOUND_COUNT = len(SOUNDS)
BLANK = 0


def to_sounds(symbols: str) -> bytes:
    return bytes(map(SOUNDS.index, symbols))


class Form(NamedTuple):
    sounds: bytes
    started: bool
    paused: bool


class Pronunciation:
    def __init__(self, *tables: Path) -> None:
        self._texts: dict[str, list[list[dict[str, Any]]]] = {}
        for path in tables:
            table = json.loads(path.read_text("utf-8"))
            if "".join(table["sounds"]) != SOUNDS:
                raise DataError(f"{path} lists other sounds than the models have.")
            self._texts |= table["ayahs"] | table["phrases"]

    def words(self, key: str) -> list[list[Form]]:
        """The forms of each word of an ayah ("2:255") or a phrase ("takbir")."""
        if key not in self._texts:
            raise DataError(f'"{key}" is neither an ayah nor a known phrase.')
        return [
            [Form(to_sounds(form["sounds"]), form["started"], form["paused"]) for form in word]
            for word in self._texts[key]
        ]


def keys_of(file_name: str) -> list[str]:
    """Reads names such as 002255.mp3 and istiadha+112001-112004.speaker.take.wav."""
    keys = []
    for part in file_name.split(".")[0].split("+"):
        if span := re.fullmatch(r"(\d{3})(\d{3})(?:-\1(\d{3}))?", part):
            ayahs = range(int(span[2]), int(span[3] or span[2]) + 1)
            keys += [f"{int(span[1])}:{ayah}" for ayah in ayahs]
        else:
            keys.append(part)
    return keys


def speaker_of(file_name: str) -> str:
    """Empty where the whole folder is one speaker."""
    return "".join(file_name.split(".")[1:-1][:1])
