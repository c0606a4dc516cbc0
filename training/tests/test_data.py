import json
from pathlib import Path

import numpy as np
import pytest
import soundfile

from training.align import align
from training.audio import RATE, decoded
from training.errors import DataError
from training.project import app_pronunciation
from training.reserved import refuse_reserved
from training.revoice import find_pulses, revoice
from training.text import SOUND_COUNT, SOUNDS, Pronunciation, keys_of, speaker_of, to_sounds


@pytest.fixture
def pronunciation(tmp_path):
    words = [
        [{"sounds": form, "started": bool(i & 1), "paused": i > 1} for i, form in enumerate(word)]
        for word in (["هuوa", "هuوa", "هU", "هU"], ["للAهu", "ءaللAهu", "للAه", "ءaللAه"])
    ]
    path = tmp_path / "table.json"
    path.write_text(json.dumps({"sounds": [*SOUNDS], "ayahs": {"59:23": words}, "phrases": {}}))
    return Pronunciation(path)


def hearing(symbols):
    path = list(to_sounds("_" + "_".join(symbols) + "_"))
    return np.log(np.eye(SOUND_COUNT, dtype=np.float32)[path] + 1e-4)


@pytest.mark.parametrize(
    "said", ["هuوaللAه", "هUءaللAه", "هUهuوaللAه"], ids=["joined", "paused", "repeated"]
)
def test_the_label_is_what_was_said(pronunciation, said):
    reading = align(hearing(said), ["59:23"], pronunciation)
    assert b"".join(form.sounds for form in reading.forms(pronunciation)) == to_sounds(said)
    assert reading.marks == list(range(1, 2 * len(said), 2))
    assert reading.matches(master=True)


def test_other_audio_does_not_match(pronunciation):
    assert not align(hearing("مiNشaررiمAخaلaق"), ["59:23"], pronunciation).matches(master=False)


def test_an_unknown_text_is_named(pronunciation):
    with pytest.raises(DataError, match="holiday"):
        align(hearing("هU"), keys_of("holiday.mp3"), pronunciation)


def test_the_apps_pronunciation_takes_further_tables(tmp_path):
    greeting = [[{"sounds": "مaرحaبA", "started": True, "paused": True}]]
    path = tmp_path / "table.json"
    path.write_text(json.dumps({"sounds": [*SOUNDS], "ayahs": {}, "phrases": {"hello": greeting}}))
    pronunciation = app_pronunciation(path)
    first_words = [pronunciation.words(key)[0][0].sounds for key in ("112:1", "hello")]
    assert first_words == [to_sounds("قuل"), to_sounds("مaرحaبA")]
    assert len(pronunciation.words("seven")) == 1


def test_a_file_name_gives_the_text_and_the_speaker():
    assert (keys_of("002255.mp3"), speaker_of("002255.mp3")) == (["2:255"], "")
    name = "takbir+112001-112003.amal.2.wav"
    assert (keys_of(name), speaker_of(name)) == (["takbir", "112:1", "112:2", "112:3"], "amal")


@pytest.mark.parametrize(
    "name",
    [
        "sa3ood-al-shuraym-2",
        "Saud_al-Shuraim",
        "Yasser_Ad-Dussary",
        "yasser-al-dosari",
        "Alafasy_128kbps",
        "abdullah-basfar",
        "Fares_Abbad_64kbps",
        "Minshawy",
        "bandar-baleela",
        "Juhaynee",
        "juhany",
        "Ali_Jaber",
        "Husary",
        "5-9032-A-0.wav",
    ],
)
def test_reserved_voices_are_refused(name):
    with pytest.raises(DataError, match="reserved"):
        refuse_reserved(Path("/data/voices") / name)


def test_a_link_does_not_hide_a_reserved_voice(tmp_path, samples):
    for name in ("husary", "hudhayfi"):
        (tmp_path / name).mkdir()
        soundfile.write(tmp_path / name / "001001.wav", samples, RATE)
    assert len(decoded(tmp_path / "hudhayfi")["001001.wav"]) == len(samples)
    (tmp_path / "hudhayfi/001002.wav").symlink_to(tmp_path / "husary/001001.wav")
    with pytest.raises(DataError, match="reserved"):
        decoded(tmp_path / "hudhayfi")


def test_pitch_and_length_change_apart():
    pcm = (9000 * np.exp(-(np.arange(RATE) % 120) / 20) - 1500).astype(np.int16)
    out = np.zeros(2 * RATE, np.float32)
    spans = np.array([[1000, 15_000, 0, len(out)]])
    revoice(out, pcm, find_pulses(pcm), spans, 1.0, 1.0, 1.5, 1.0, 120.0, 1.0)
    assert np.median(np.diff(find_pulses(out[RATE:].astype(np.int16)))) == 80
