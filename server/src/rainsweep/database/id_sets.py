from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Uuid, cast, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY


def unnest_ids(ids: Collection[UUID]) -> ColumnElement[UUID]:
    """One text parameter: `IN` would exceed the limit of 65,535 parameters, and psycopg encodes long lists slowly."""
    joined_ids = literal(",".join(value.hex for value in ids))
    return func.unnest(cast(func.string_to_array(joined_ids, ","), ARRAY(Uuid)))


def select_ids(ids: Collection[UUID]) -> Select[UUID]:
    return select(unnest_ids(ids))
