"""Writes small NEXRAD Level II volumes, and serves them as an S3 bucket."""

import bz2
import struct
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta

import httpx
import numpy as np

BUCKET_URL = "https://bucket.test"
START_TIME = datetime(2026, 7, 28, 10, 50, tzinfo=UTC)
STATION_LAT, STATION_LON = 41.7311, -93.7229
CUT_DURATION = timedelta(seconds=20)
GATE_COUNT = 40
NYQUIST_M_PER_S = 25
SURVEILLANCE, DOPPLER, BATCH = 1, 2, 4
MOMENTS_BY_WAVEFORM = {SURVEILLANCE: ["REF", "RHO"], DOPPLER: ["REF", "VEL"], BATCH: ["REF", "VEL", "RHO"]}
SCALE_AND_OFFSET_BY_MOMENT = {"REF": (2, 66), "VEL": (2, 129), "RHO": (300, -60.5)}


@dataclass(frozen=True)
class CutSpec:
    angle: float
    waveform: int = BATCH
    # Each is broadcast to [radial, gate], with radials in azimuth order.
    codes_by_moment: dict = field(default_factory=dict)

    @property
    def radial_count(self):
        return 360 if self.waveform == BATCH else 720


def encode_message(message_type, content):
    message = bytes(12) + struct.pack(">HBB12x", (len(content) + 16) // 2, 0, message_type) + content
    return message if message_type == 31 else message.ljust(2432, b"\0")


def encode_day_and_ms(time):
    day_count, ms = divmod(int(time.timestamp()) * 1000, 86_400_000)
    return day_count + 1, ms


def encode_pattern(cuts):
    content = struct.pack(">4H14x", 0, 2, 212, len(cuts))
    for cut in cuts:
        angle_code = round(cut.angle % 360 / 360 * 65_536)
        content += struct.pack(">HBBB41x", angle_code, 0, cut.waveform, cut.radial_count == 720)
    return encode_message(5, content)


def encode_radial(cut, cut_number, radial_index, time, is_last):
    blocks = [
        b"RVOL" + struct.pack(">4xff28x", STATION_LAT, STATION_LON),
        b"RRAD" + struct.pack(">12xh2x", NYQUIST_M_PER_S * 100),
    ]
    for name in MOMENTS_BY_WAVEFORM[cut.waveform]:
        codes = np.asarray(cut.codes_by_moment.get(name, [146] * GATE_COUNT), np.uint8)
        codes = codes[radial_index] if codes.ndim == 2 else codes
        header = struct.pack(">4xHhh5xBff", len(codes), 2125, 250, 8, *SCALE_AND_OFFSET_BY_MOMENT[name])
        blocks.append(b"D" + name.encode() + header + codes.tobytes())
    pointers = [72 + sum(map(len, blocks[:index])) if index < len(blocks) else 0 for index in range(10)]
    day, ms = encode_day_and_ms(time)
    azimuth = (radial_index + 0.5) * 360 / cut.radial_count
    resolution_code, status, measured_angle = 720 // cut.radial_count, 4 if is_last else 1, cut.angle + 0.1
    header = struct.pack(">4xIH2xf4xBBBxf4x", ms, day, azimuth, resolution_code, status, cut_number, measured_angle)
    return encode_message(31, header + struct.pack(">10I", *pointers) + b"".join(blocks))


def encode_record(messages, is_last=False):
    stream = bz2.compress(b"".join(messages))
    return struct.pack(">i", -len(stream) if is_last else len(stream)) + stream


def build_volume_parts(cuts, start_time=START_TIME, scanned_count=None):
    """Return the header with the metadata record, then each radial record."""
    parts = [b"AR2V0006.999" + struct.pack(">II", *encode_day_and_ms(start_time)) + b"KDMX"]
    parts[0] += encode_record([encode_pattern(cuts)])
    scanned_cuts = cuts[:scanned_count]
    for cut_index, cut in enumerate(scanned_cuts):
        is_last_cut = cut_index == len(scanned_cuts) - 1
        # A real sweep starts at any azimuth.
        radial_indices = np.roll(np.arange(cut.radial_count), 100)
        time = start_time + cut_index * CUT_DURATION
        radials = [
            encode_radial(cut, cut_index + 1, index, time, is_last_cut and index == radial_indices[-1])
            for index in radial_indices
        ]
        for start in range(0, len(radials), 120):
            # Real records have status messages between their radials.
            messages = [radials[start], encode_message(2, b""), *radials[start + 1 : start + 120]]
            parts.append(encode_record(messages, is_last=is_last_cut and start + 120 == len(radials)))
    return parts


def build_volume(cuts, start_time=START_TIME, scanned_count=None):
    return b"".join(build_volume_parts(cuts, start_time, scanned_count))


class FakeBucket:
    def __init__(self, upstream):
        self._upstream = upstream
        self._keys = []
        upstream.set_handler(f"{BUCKET_URL}/", self._list_objects)

    def put_object(self, time, body, suffix="_V06"):
        return self.put_key(f"{time:%Y/%m/%d}/KDMX/KDMX{time:%Y%m%d_%H%M%S}{suffix}", body)

    def put_key(self, key, body):
        self._keys.append(key)
        self._upstream.set_response(f"{BUCKET_URL}/{key}", content=body)
        return f"{BUCKET_URL}/{key}"

    def put_volume(self, time=START_TIME, cuts=None):
        return self.put_object(time, build_volume(cuts or [CutSpec(0.48)], time))

    def _list_objects(self, request):
        prefix, start_after = request.url.params["prefix"], request.url.params["start-after"]
        keys = sorted(key for key in self._keys if key.startswith(prefix) and key > start_after)
        contents = "".join(f"<Contents><Key>{key}</Key></Contents>" for key in keys)
        namespace = "http://s3.amazonaws.com/doc/2006-03-01/"
        return httpx.Response(200, text=f'<ListBucketResult xmlns="{namespace}">{contents}</ListBucketResult>')
