import bz2

import numpy as np
import pytest

from rainsweep.stations.level2.sweep_decoding import decode_sweep
from rainsweep.stations.volume import NO_ECHO, RANGE_FOLDED, Cut
from tests.support.level2 import (
    GATE_COUNT,
    STATION_LAT,
    STATION_LON,
    CutSpec,
    build_volume,
    build_volume_parts,
    encode_record,
)

CUT = Cut(0, 0.5, ("reflectivity", "velocity", "correlation"))


def decode_codes(product, **codes_by_moment):
    return decode_sweep(build_volume([CutSpec(0.48, codes_by_moment=codes_by_moment)]), CUT, product)


@pytest.mark.parametrize(("product", "expected"), [("reflectivity", 40), ("velocity", 8.5), ("correlation", 0.688)])
def test_codes_are_scaled_by_the_moment_header(product, expected):
    assert decode_codes(product).values[0, 0] == pytest.approx(expected, abs=0.001)


def test_below_threshold_and_range_folded_codes_are_not_velocities():
    values = decode_codes("velocity", VEL=[0, 1, 129, 131]).values

    np.testing.assert_array_equal(values[0], [NO_ECHO, RANGE_FOLDED, 0, 1])


def test_shorter_moment_is_not_padded_with_range_folded_gates():
    assert decode_codes("velocity", VEL=[129, 129]).values.shape == (360, 2)


def test_radials_are_sorted_by_azimuth_with_their_values():
    codes = np.zeros((360, GATE_COUNT))
    codes[90] = 146

    sweep = decode_codes("reflectivity", REF=codes)

    assert (sweep.azimuths_degrees[90], sweep.values[90, 0]) == (90.5, 40)


def test_velocity_is_dealiased():
    measured = np.array([5, 10, 15, 20, 24, -22])

    assert decode_codes("velocity", VEL=measured * 2 + 129).values[0, -1] == 28


def test_sweep_has_the_position_in_its_volume():
    sweep = decode_codes("reflectivity")

    assert (sweep.lat, sweep.lon) == pytest.approx((STATION_LAT, STATION_LON), abs=1e-5)


def test_cut_with_a_missing_record_raises_an_error():
    parts = build_volume_parts([CutSpec(0.48)])
    del parts[2]

    with pytest.raises(ValueError, match="240 of 360 radials"):
        decode_sweep(b"".join(parts), CUT, "reflectivity")


def test_radial_without_its_position_block_raises_an_error():
    parts = build_volume_parts([CutSpec(0.48)])
    parts[1] = encode_record([bz2.decompress(parts[1][4:]).replace(b"RVOL", b"RXXX")])

    with pytest.raises(ValueError, match="corrupt record"):
        decode_sweep(b"".join(parts), CUT, "reflectivity")
