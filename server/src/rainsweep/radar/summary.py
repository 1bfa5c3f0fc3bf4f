"""The one summary of a minute forecast that the chip, the bar and the watch show."""

import numpy as np

from rainsweep.nowcast.reflectivity import FloatArray
from rainsweep.radar.intensity import MIN_MM_PER_HR_BY_INTENSITY, PrecipitationType, RainIntensity, classify_intensity
from rainsweep.radar.runs import FORECAST_MINUTES, RainRun, find_rain_runs, round_values
from rainsweep.radar.schemas import RainSummary

MIN_POSSIBLE_PROBABILITY = 0.2


def summarize_forecast(mm_per_hr: FloatArray, probability: FloatArray, is_snow: bool) -> RainSummary:
    """`mm_per_hr` and `probability` hold minutes 0 to 60. Minutes 0 and 1 must be known."""
    if not is_forecast_known(mm_per_hr):
        raise ValueError(f"mm_per_hr must be known in minutes 0 and 1, got {mm_per_hr[:2]}")
    precipitation_type: PrecipitationType = "snow" if is_snow else "rain"
    run = find_rain_runs([mm_per_hr], [probability], MIN_MM_PER_HR_BY_INTENSITY["light"]).get_run(0)
    if run:
        return _summarize_run(run, precipitation_type, classify_intensity(get_current_rate(mm_per_hr)))
    peak_probability = float(np.nanmax(probability))
    if peak_probability >= MIN_POSSIBLE_PROBABILITY or np.nanmax(mm_per_hr) >= MIN_MM_PER_HR_BY_INTENSITY["light"]:
        return _summarize_possible_showers(peak_probability, precipitation_type)
    return _summarize_dry_spell(int(np.isfinite(mm_per_hr[1:]).cumprod().sum()), precipitation_type)


def is_forecast_known(mm_per_hr: FloatArray) -> bool:
    return bool(np.isfinite(mm_per_hr[:2]).all())


def get_current_rate(mm_per_hr: FloatArray) -> float:
    """Rain in minute 1 counts as already raining."""
    return float(round_values(mm_per_hr[:2]).max())


def format_duration(run: RainRun) -> str:
    return f"Lasting {_format_run_length(run)}"


def _format_run_length(run: RainRun) -> str:
    minutes = FORECAST_MINUTES if run.reaches_minute_60 else run.duration_minutes
    return f"{minutes} min" if run.is_end_known else f"{minutes}+ min"


def _summarize_run(
    run: RainRun, precipitation_type: PrecipitationType, current_intensity: RainIntensity
) -> RainSummary:
    is_raining = run.start_minute == 0
    ends_in_min = run.end_minute + 1 if is_raining and run.is_end_known else None
    if ends_in_min:
        timing, detail = f"ends in {ends_in_min} min", f"Ending in {ends_in_min} min"
    elif is_raining:
        timing, detail = f"for {_format_run_length(run)}", format_duration(run)
    else:
        timing, detail = f"in {run.start_minute} min", format_duration(run)

    headline_intensity = current_intensity if is_raining else run.intensity
    if headline_intensity != run.intensity:
        detail = f"Turning {run.intensity}, {detail.lower()}"
    return RainSummary(
        status="raining" if is_raining else "starting",
        precipitation_type=precipitation_type,
        intensity=run.intensity,
        peak_mm_per_hr=run.peak_mm_per_hr,
        starts_in_min=None if is_raining else run.start_minute,
        ends_in_min=ends_in_min,
        duration_min=run.duration_minutes,
        reaches_minute_60=run.reaches_minute_60,
        label=f"{precipitation_type.capitalize()} {timing}",
        headline=f"{headline_intensity.capitalize()} {precipitation_type} {'now' if is_raining else timing}",
        detail=detail,
    )


def _summarize_possible_showers(peak_probability: float, precipitation_type: PrecipitationType) -> RainSummary:
    headline = "Snow showers possible" if precipitation_type == "snow" else "Showers possible"
    return RainSummary(
        status="possible",
        precipitation_type=precipitation_type,
        label=headline,
        headline=headline,
        detail=f"Chance peaks near {max(round(peak_probability * 20), 1) * 5}% in the next hour",
    )


def _summarize_dry_spell(known_minutes: int, precipitation_type: PrecipitationType) -> RainSummary:
    if known_minutes == FORECAST_MINUTES:
        headline, detail = "Dry for the next hour", f"No {precipitation_type} approaching on radar"
    else:
        headline, detail = f"Dry for {known_minutes} min", "Radar can't see further ahead"
    return RainSummary(
        status="dry", precipitation_type=precipitation_type, label=headline, headline=headline, detail=detail
    )
