from typing import Annotated

from pydantic import BeforeValidator, Field

from rainsweep.api.schemas import Coordinates
from rainsweep.places.schemas import MAX_NAME_LENGTH


def shorten_name(name: str) -> str:
    """Every result can then be saved as a place."""
    return name if len(name) <= MAX_NAME_LENGTH else f"{name[: MAX_NAME_LENGTH - 1].rstrip()}…"


class GeocodingResult(Coordinates):
    name: Annotated[str, BeforeValidator(shorten_name)]
    region: str = Field(description='The line below the name, such as "Kansas, United States". Empty at sea.')
