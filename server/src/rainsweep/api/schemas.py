"""Building blocks of request and response bodies."""

from collections.abc import Iterable, Mapping
from typing import Annotated, Any

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


class ApiModel(BaseModel):
    """snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        # A NaN would be serialized as null in a field that the schema declares as a number.
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
        hide_input_in_errors=True,
    )


class Coordinates(ApiModel):
    lat: Latitude
    lon: Longitude


def describe_validation_errors(errors: Iterable[Mapping[str, Any]]) -> str:
    """Omits the input, which can be personal, and which fails to serialize for NaN or a lone surrogate."""
    return "; ".join(f"{'.'.join(map(str, error['loc'])) or 'body'}: {error['msg']}" for error in errors)
