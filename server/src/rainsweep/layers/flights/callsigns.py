"""Converts what a user types to the callsigns that the aircraft may transmit."""

import re
import unicodedata
from importlib.resources import files

from pydantic import BaseModel, TypeAdapter

IDENT_PATTERN = re.compile(r"(?=.*[A-Z])[A-Z0-9]{3,8}")
FLIGHT_NUMBER_PATTERN = re.compile(r"(?P<airline>[A-Z]{3}|[A-Z0-9]{2})0*(?P<number>[0-9][A-Z0-9]{0,4})")
US_REGISTRATION_PATTERN = re.compile(r"N[1-9][0-9]{0,4}[A-Z]{0,2}")
# Some airlines transmit leading zeros: Air France 69 is AFR069.
PADDED_NUMBER_LENGTH = 3


class Airline(BaseModel):
    iata: str
    icao: str
    name: str


# Written by `npm run generate:airlines`.
AIRLINES = TypeAdapter(list[Airline]).validate_json((files("rainsweep.layers.flights") / "airlines.json").read_bytes())


def list_callsigns(typed_ident: str) -> list[str]:
    """Return candidates, the most likely first. Raises ValueError when `typed_ident` cannot be a callsign."""
    ident = re.sub(r"[\W_]", "", unicodedata.normalize("NFKC", typed_ident)).upper()
    if not IDENT_PATTERN.fullmatch(ident):
        raise ValueError("ident must be 3 to 8 letters and digits with an airline code, such as UA90 or UAL90")
    match = FLIGHT_NUMBER_PATTERN.fullmatch(ident)
    if match is None:
        return [ident]

    airline_code, number = match.groups()
    icao_codes = [airline_code] if len(airline_code) == 3 else _list_icao_codes(airline_code)
    numbers = [number, number.zfill(PADDED_NUMBER_LENGTH)] if number.isdigit() else [number]
    callsigns = [icao_code + variant for variant in numbers for icao_code in icao_codes]
    # N4123 is a US registration, and also flight 123 of the airline N4.
    if not callsigns or US_REGISTRATION_PATTERN.fullmatch(ident):
        callsigns.insert(0, ident)
    elif airline_code in icao_codes:
        callsigns.append(ident)
    return list(dict.fromkeys(callsigns))


def find_airline_name(callsign: str) -> str | None:
    match = FLIGHT_NUMBER_PATTERN.fullmatch(callsign)
    return next((airline.name for airline in AIRLINES if match and airline.icao == match["airline"]), None)


def _list_icao_codes(iata_code: str) -> list[str]:
    return [airline.icao for airline in AIRLINES if airline.iata == iata_code]
