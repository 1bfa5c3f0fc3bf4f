import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from rainsweep.api.schemas import Coordinates
from rainsweep.geocoding.gazetteer import read_gazetteer
from rainsweep.geocoding.service import describe_point, find_locations

BOSTON = Coordinates(lat=42.36, lon=-71.06)


def list_labels(query, origin=None):
    return [f"{result.name}, {result.region}" for result in find_locations(query, origin)]


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("sao paulo", "São Paulo, São Paulo, Brazil"),
        ("SÃO PAULO", "São Paulo, São Paulo, Brazil"),
        ("Sa\u0303o Paulo", "São Paulo, São Paulo, Brazil"),
        ("st louis", "St. Louis, Missouri, United States"),
        ("Saint Louis, MO", "St. Louis, Missouri, United States"),
        ("portland me", "Portland, Maine, United States"),
        ("Portland, Maine, USA", "Portland, Maine, United States"),
        ("munchen", "Munich, Bavaria, Germany"),
        ("Мюнхен", "Munich, Bavaria, Germany"),
        ("東京", "Tokyo, Tokyo, Japan"),
        ("nyc", "New York City, New York, United States"),
        ("new york", "New York City, New York, United States"),
        (" Paris, France ", "Paris, Île-de-France, France"),
        ("paris tex", "Paris, Texas, United States"),
        ("springfield mi", "Springfield, Michigan, United States"),
        ("london on", "London, Ontario, Canada"),
        ("london uk", "London, England, United Kingdom"),
        ("Washington, D.C.", "Washington, District of Columbia, United States"),
        ("ft worth", "Fort Worth, Texas, United States"),
        ("ofallon il", "O'Fallon, Illinois, United States"),
        ("windhoek na", "Windhoek, Khomas Region, Namibia"),
        ("topek", "Topeka, Kansas, United States"),
        ("02134", "Allston, Massachusetts 02134, United States"),
        ("02134-1001", "Allston, Massachusetts 02134, United States"),
        ("Allston, MA 02134", "Allston, Massachusetts 02134, United States"),
        ("Topeka, KS 66603, USA", "Topeka, Kansas 66603, United States"),
        ("Paris 75001", "Paris, Île-de-France, France"),
        ("10115 Berlin", "Berlin, State of Berlin, Germany"),
        ("w palm beach", "West Palm Beach, Florida, United States"),
    ],
)
def test_first_result_is_the_intended_location(query, expected):
    assert list_labels(query)[0] == expected


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("350 Fifth Avenue, New York, NY 10118", "New York, New York 10118, United States"),
        ("123 Main St Topeka KS", "Topeka, Kansas, United States"),
        ("221B Baker Street, London", "London, England, United Kingdom"),
    ],
)
def test_street_address_gives_its_town(query, expected):
    assert list_labels(query)[0] == expected


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("CA 94103", "San Francisco, California 94103, United States"),
        ("KS 66603", "Topeka, Kansas 66603, United States"),
        ("Kansas 66603, United States", "Topeka, Kansas 66603, United States"),
        ("New York 12207", "Albany, New York 12207, United States"),
        ("PR 00901", "San Juan, Puerto Rico 00901, United States"),
    ],
)
def test_state_and_zip_code_give_the_zip_code(query, expected):
    assert list_labels(query) == [expected]


@pytest.mark.parametrize("query", ["CA 99999", "CA 66603"])
def test_state_abbreviation_before_a_wrong_zip_code_is_not_the_start_of_a_town(query):
    assert find_locations(query) == []


@pytest.mark.parametrize(("query", "expected"), [("texas", "Houston"), ("Hawaii", "Honolulu"), ("japan", "Tokyo")])
def test_state_or_country_gives_its_largest_town(query, expected):
    assert find_locations(query)[0].name == expected


@pytest.mark.parametrize("query", ["topkea", "toppeka", "topwka ks", "tpeka, kansas"])
def test_one_mistyped_letter_is_corrected(query):
    assert list_labels(query)[0] == "Topeka, Kansas, United States"


def test_larger_town_ranks_first_without_an_origin():
    assert list_labels("portland")[0] == "Portland, Oregon, United States"


def test_nearby_town_outranks_a_larger_distant_one():
    assert list_labels("portland", BOSTON)[0] == "Portland, Maine, United States"


def test_results_are_limited_and_distinguishable():
    assert len(set(list_labels("san jose"))) == len(list_labels("san jose")) == 10


@pytest.mark.parametrize("query", ["", "   ", "%", "\x00", "qqqqzz", "00000", "91, 10", "10, 181", "10 Downing Street"])
def test_query_without_a_match_has_no_results(query):
    assert find_locations(query) == []


@pytest.mark.parametrize(
    "query",
    [
        "39.05, -95.68",
        "39.05 -95.68",
        "(39.05,\u221295.68)",
        "39.05° N, 95.68° W",
        "95.68W 39.05N",
        "N39.05 W95.68",
        "N 39° 03.000' W 095° 40.800'",
        "39,05 -95,68",
        "39,05° N, 95,68° W",
        "39°03'00\"N 95°40'48\"W",
        "39° 3\u2032 0\u2033 N, 95° 40\u2032 48\u2033 W",
    ],
)
def test_pasted_coordinates_keep_their_position(query):
    [result] = find_locations(query)

    assert (result.name, result.lat, result.lon) == ("Topeka", 39.05, -95.68)


def test_stored_search_keys_agree_with_the_normalization():
    gazetteer = read_gazetteer()
    towns = [gazetteer.get_town(index) for index in range(0, len(gazetteer.towns), 499)]
    labels = [f"{town.name}, {town.region}" for town in towns if len(town.name) <= 40]

    assert [label for label in labels if label not in list_labels(label)] == []


def test_long_name_is_shortened_to_the_limit_of_a_place_name():
    name = next(name for name in read_gazetteer().towns["name"] if len(name) > 45)

    assert f"{name[:39].rstrip()}…" in [result.name for result in find_locations(name)]


@settings(deadline=None, max_examples=50)
@given(st.text(max_size=120))
def test_any_text_gives_a_bounded_list(query):
    assert len(find_locations(query)) <= 10


def test_point_at_sea_is_named_by_its_coordinates():
    result = describe_point(Coordinates(lat=-30, lon=-20))

    assert (result.name, result.region) == ("30.00°S 20.00°W", "")
