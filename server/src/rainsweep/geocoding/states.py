"""The US states and territories, as the ZIP code table names them."""

from functools import cache

from rainsweep.geocoding.gazetteer import read_gazetteer
from rainsweep.geocoding.names import build_search_key

# The gazetteer lists a territory as a country, whose code is also its postal abbreviation.
TERRITORY_CODES = {"AS", "GU", "MH", "MP", "PR", "VI"}


@cache
def read_state_name_by_key() -> dict[str, str]:
    """A state has the search keys of its name and of its postal abbreviation."""
    name_by_abbreviation = {}
    for admin1_name, admin1_abbreviation, country_name, country_code in read_gazetteer().regions.tolist():
        if country_code == "US":
            name_by_abbreviation[admin1_abbreviation] = admin1_name
        elif country_code in TERRITORY_CODES:
            name_by_abbreviation[country_code] = country_name
    return {
        build_search_key(spelling): name
        for abbreviation, name in name_by_abbreviation.items()
        for spelling in (abbreviation, name)
    }


def is_state_abbreviation(key: str) -> bool:
    return len(key) == 2 and key in read_state_name_by_key()
