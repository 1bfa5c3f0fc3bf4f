from typing import Annotated

from pydantic import BeforeValidator, Field

from rainsweep.api.schemas import Coordinates

# The limit of a saved place's name, so that every result can be saved as it is.
MAX_NAME_LENGTH = 40


def shorten_name(name: str) -> str:
    return name if len(name) <= MAX_NAME_LENGTH else f"{name[: MAX_NAME_LENGTH - 1].rstrip()}…"


class GeocodingResult(Coordinates):
    name: Annotated[str, BeforeValidator(shorten_name)]
    region: str = Field(description='The line below the name, such as "Kansas, United States". Empty at sea.')
