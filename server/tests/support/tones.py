"""Generates and decodes MP3 test tones with ffmpeg."""

import subprocess
from array import array
from functools import cache
from itertools import pairwise
from pathlib import Path
from tempfile import TemporaryDirectory

DECODED_SAMPLES_PER_MS = 16


@cache
def encode_tone(hertz=440, options="-ar 44100 -b:a 64k"):
    """Return a half-second tone as an MP3 file, encoded with the ffmpeg `options`."""
    with TemporaryDirectory() as directory:
        path = Path(directory) / "tone.mp3"
        command = f"ffmpeg -nostdin -v error -f lavfi -i sine={hertz}:d=0.5 {options}"
        subprocess.run([*command.split(), path], check=True)
        return path.read_bytes()


def decode_samples(content):
    options = f"-v error -f mp3 -i - -ac 1 -ar {DECODED_SAMPLES_PER_MS}k -f s16le -"
    command = ["ffmpeg", *options.split()]
    return array("h", subprocess.check_output(command, input=content))


def measure_duration_ms(content):
    return len(decode_samples(content)) / DECODED_SAMPLES_PER_MS


def measure_hertz(samples, start_ms, end_ms):
    """Return the frequency of the tone between two offsets, by counting zero crossings."""
    window = samples[start_ms * DECODED_SAMPLES_PER_MS : end_ms * DECODED_SAMPLES_PER_MS]
    cycle_count = sum(previous < 0 <= current for previous, current in pairwise(window))
    return 1000 * cycle_count / (end_ms - start_ms)


def list_packet_sizes(content):
    options = "-v error -f mp3 -show_entries packet=size -of default=nw=1:nk=1 -"
    output = subprocess.check_output(["ffprobe", *options.split()], input=content)
    return [int(size) for size in output.split()]
