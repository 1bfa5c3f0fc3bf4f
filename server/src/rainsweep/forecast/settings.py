from datetime import UTC, datetime

from pydantic import NonNegativeFloat, field_validator

from rainsweep.setting_types import SettingsSection


class ForecastSettings(SettingsSection):
    # The address of one GFS file, as a format string of `cycle` (a datetime) and `step` (hours).
    url_template: str | None = None
    # The default stays under the 120 requests a minute that NOMADS allows.
    request_interval_seconds: NonNegativeFloat = 0.5
    # The longest that a request waits for stored radar to be analysed.
    radar_timeout_seconds: NonNegativeFloat = 0.15

    @field_validator("url_template")
    @classmethod
    def validate_url_template(cls, url_template: str | None) -> str | None:
        if url_template is None:
            return None
        if not (
            url_template.startswith(("http://", "https://")) and "{cycle" in url_template and "{step" in url_template
        ):
            raise ValueError("url_template must be an HTTP URL with fields such as {cycle:%Y%m%d} and {step:03d}")
        try:
            url_template.format(cycle=datetime(2000, 1, 1, tzinfo=UTC), step=1)
        except (LookupError, AttributeError) as error:
            raise ValueError(f"url_template may only use the fields cycle and step, got {error}") from error
        return url_template
