import unicodedata
from datetime import MAXYEAR, MINYEAR, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, BeforeValidator, Field, StringConstraints, model_validator

from rainsweep.api.schemas import ApiModel, Coordinates

MAX_PLACE_COUNT = 20
MAX_NAME_LENGTH = 40


def normalize_name(name: object) -> object:
    """Composes accents, so that the length limit does not depend on how a keyboard encodes them."""
    return " ".join(unicodedata.normalize("NFC", name).split()) if isinstance(name, str) else name


def reject_control_characters(name: str) -> str:
    if any(unicodedata.category(character) == "Cc" for character in name):
        raise ValueError("must not contain control characters such as NUL")
    return name


def validate_year(time: datetime) -> datetime:
    if not MINYEAR < time.year < MAXYEAR:
        raise ValueError(f"year must be between {MINYEAR} and {MAXYEAR} exclusive, got {time.year}")
    return time


PlaceName = Annotated[
    str,
    StringConstraints(min_length=1, max_length=MAX_NAME_LENGTH),
    BeforeValidator(normalize_name),
    AfterValidator(reject_control_characters),
]


class Place(Coordinates):
    id: UUID
    name: PlaceName
    # Near year 1 or 9999, a stored time can be outside Python's range when it is read back in UTC.
    created_at: Annotated[AwareDatetime, AfterValidator(validate_year)]


class SavedPlaces(ApiModel):
    places: list[Place] = Field(max_length=MAX_PLACE_COUNT)
    use_saved_place_id: UUID | None = Field(description="The alert location. Null means the phone's last fix.")

    @model_validator(mode="after")
    def validate_ids(self) -> Self:
        place_ids = {place.id for place in self.places}
        if len(place_ids) < len(self.places):
            raise ValueError("places must have distinct ids")
        if self.use_saved_place_id not in {None, *place_ids}:
            raise ValueError("useSavedPlaceId must be null or the id of one of places")
        return self
