"""SQL that selects the devices to alert, with their preferences and alert locations."""

from datetime import datetime, timedelta
from typing import Any, TypeVar

from sqlalchemy import ColumnElement, Select, and_, func, literal, or_, outerjoin, select
from sqlalchemy.orm import InstrumentedAttribute

from rainsweep.alerts.models import AlertPrefsRow
from rainsweep.alerts.preferences import DEFAULT_ALERT_PREFS
from rainsweep.devices.models import DeviceRow
from rainsweep.places.models import PlaceRow

ValueT = TypeVar("ValueT")

MAX_RAIN_FIX_AGE = timedelta(hours=3)

# The chosen place, otherwise the last fix. NULL for a device that has neither.
ALERT_LAT = func.coalesce(PlaceRow.lat, DeviceRow.last_lat).label("lat")
ALERT_LON = func.coalesce(PlaceRow.lon, DeviceRow.last_lon).label("lon")


def apply_default(preference: InstrumentedAttribute[ValueT]) -> ColumnElement[ValueT]:
    default = literal(getattr(DEFAULT_ALERT_PREFS, preference.key), preference.type)
    return func.coalesce(preference, default).label(preference.key)


def select_recipients(*columns: ColumnElement[Any] | InstrumentedAttribute[Any]) -> Select[*tuple[Any, ...]]:
    """Select `columns` for each device whose master switch is on."""
    tables = outerjoin(DeviceRow, AlertPrefsRow).outerjoin(PlaceRow, PlaceRow.id == DeviceRow.use_saved_place_id)
    return select(*columns).select_from(tables).where(apply_default(AlertPrefsRow.enabled))


def build_rain_condition(now: datetime) -> ColumnElement[bool]:
    has_current_location = or_(PlaceRow.id.is_not(None), DeviceRow.last_fix_at >= now - MAX_RAIN_FIX_AGE)
    return and_(apply_default(AlertPrefsRow.rain), has_current_location)


def select_rain_alert_locations(now: datetime) -> Select[float, float]:
    """Select `lat` and `lon` for each device that needs rain alerts at `now`."""
    return select_recipients(ALERT_LAT, ALERT_LON).where(build_rain_condition(now))
