import math
from uuid import UUID

from hypothesis import assume, given, seed, settings
from hypothesis import strategies as st

from rainsweep.alerts.quakes.rule import QuakeRecipient, match_quakes
from rainsweep.layers.quakes.parser import parse_quake_feed
from tests.support.hazards import ISSUE_TIME, build_quake_feature, encode_features

positions = st.tuples(st.integers(-90, 90), st.integers(-180, 180))
magnitudes = st.integers(0, 18).map(lambda step: step / 2)


def convert_to_unit_vector(lat, lon):
    lat, lon = math.radians(lat), math.radians(lon)
    return math.cos(lat) * math.cos(lon), math.cos(lat) * math.sin(lon), math.sin(lat)


@seed(1)
@settings(deadline=None, database=None)
@given(home=positions, epicentre=positions, magnitude=magnitudes, minimum=magnitudes, radius_km=st.integers(1, 20_016))
def test_alert_agrees_with_the_distance_derived_from_the_chord(home, epicentre, magnitude, minimum, radius_km):
    chord = math.dist(convert_to_unit_vector(*home), convert_to_unit_vector(*epicentre))
    distance_km = 2 * 6371 * math.asin(min(chord / 2, 1))
    assume(abs(distance_km - radius_km) > 0.01)
    feature = build_quake_feature(lat=epicentre[0], lon=epicentre[1], mag=magnitude)
    recipient = QuakeRecipient(UUID(int=1), *home, minimum, radius_km, "kmh", "UTC", False)

    drafts = match_quakes(parse_quake_feed(encode_features(feature)).records, [recipient], set(), ISSUE_TIME)

    assert len(drafts) == (magnitude >= minimum and distance_km <= radius_km)
