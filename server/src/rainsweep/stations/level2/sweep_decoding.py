from datetime import UTC

import numpy as np

from rainsweep.stations.dealiasing import dealias_velocity
from rainsweep.stations.level2.records import convert_decoding_errors, read_level2_file
from rainsweep.stations.schemas import Product
from rainsweep.stations.volume import NO_ECHO, RANGE_FOLDED, Cut, Sweep

MOMENT_BY_PRODUCT = {"reflectivity": "REF", "velocity": "VEL", "correlation": "RHO"}
RADIAL_COUNT_BY_RESOLUTION_CODE = {1: 720, 2: 360}
RANGE_FOLDED_CODE = 1
FIRST_VALUE_CODE = 2


@convert_decoding_errors()
def decode_sweep(body: bytes, cut: Cut, product: Product) -> Sweep:
    """`body` is a Level II file with at least the records of `cut`. Raises ValueError if the cut is incomplete."""
    file = read_level2_file(body)
    radials = [radial for radial in file.radial_records if radial["msg_header"]["elevation_number"] == cut.index + 1]
    moment_name = MOMENT_BY_PRODUCT[product]
    if not radials or moment_name not in radials[0]:
        raise ValueError(f"cut {cut.index} has no {moment_name} data")
    expected_count = RADIAL_COUNT_BY_RESOLUTION_CODE[radials[0]["msg_header"]["azimuth_resolution"]]
    if len(radials) < expected_count:
        raise ValueError(f"cut {cut.index} is truncated: it has {len(radials)} of {expected_count} radials")

    moment, scans = radials[0][moment_name], [cut.index]
    # Py-ART pads beyond the moment's own gate count with the code for range folded.
    codes = file.get_data(moment_name, moment["ngates"], scans, raw_data=True)
    azimuths_degrees = file.get_azimuth_angles(scans)
    radial_order = np.argsort(azimuths_degrees)
    codes = codes[radial_order]

    values = (codes.astype(np.float32) - moment["offset"]) / moment["scale"]
    values[codes < FIRST_VALUE_CODE] = NO_ECHO
    if product == "velocity":
        values = dealias_velocity(values, file.get_nyquist_vel(scans)[radial_order])
    values[codes == RANGE_FOLDED_CODE] = RANGE_FOLDED

    lat, lon, _ = file.location()
    return Sweep(
        product=product,
        time=file.get_times(scans)[0].replace(tzinfo=UTC),
        lat=lat,
        lon=lon,
        tilt=cut.tilt,
        azimuths_degrees=azimuths_degrees[radial_order],
        first_gate_km=moment["first_gate"] / 1000,
        gate_spacing_km=moment["gate_spacing"] / 1000,
        values=values.astype(np.float16),
    )
