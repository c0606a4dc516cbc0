"""The voices and collections that judge the models, and so may never train or choose them."""

import re
from pathlib import Path

from .errors import DataError

_RESERVED = re.compile(
    "sh[uo]+ra[iy]+m|d[ouaw]+s+[ae]?r[iy]|[aei3]fa+s+[iy]|basfar|ab+a+d\\b|m[ie]nsha+w|bal[ie]+la"
    "|j[uo]h[aiy]+n|ja+b[ei]r|h[uo]s+a?r[iy]|tilawa|tarteel|learntopray|sahabatsholat|namazvdom"
    "|alsujud|adhkar.json|athan.mp3|reverb.js|openair|panduan.sholat|shared/recordings"
)
_ESC_FOLD_5 = re.compile(r"5-\d+-[A-Z]-\d+")


def refuse_reserved(path: Path) -> None:
    """Raises if a file's name or folders, links followed, show that it is reserved."""
    for name in (path, path.resolve()):
        found = _RESERVED.search(name.as_posix().lower().replace("_", "-"))
        if found or _ESC_FOLD_5.fullmatch(name.stem):
            raise DataError(f"{path} is reserved for testing. Move it out of the data folder.")
