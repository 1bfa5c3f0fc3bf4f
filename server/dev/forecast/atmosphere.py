"""Generated weather at one time. It matches the stand-in radar at first, and travelling waves then vary the days."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cached_property

import numpy as np

from dev.forecast.globe import LATS, LONS, build_gaussian, compute_grid_offsets_km, compute_waves
from dev.scenario import HOME_LAT, HOME_LON, SQUALL_EAST_KM_PER_NORTH_KM, Scenario
from dev.upstream.radar.systems import WEATHER_SYSTEMS
from rainsweep.forecast.source import Grid

# The radar's systems have faded from the forecast at this lead.
RADAR_FADE_HOURS = 22
HOME_EAST_KM, HOME_NORTH_KM = compute_grid_offsets_km(HOME_LAT, HOME_LON)
HOME_REGION = build_gaussian(HOME_LAT, HOME_LON, 1500)
SQUALL_REGION = build_gaussian(HOME_LAT, HOME_LON, 300)
RADAR_SYSTEMS = np.max([build_gaussian(item.lat, item.lon, item.radius_km * 0.7) for item in WEATHER_SYSTEMS], axis=0)
COLD_AIR = np.max([build_gaussian(item.lat, item.lon, 800) for item in WEATHER_SYSTEMS if item.kind == "snow"], axis=0)


@dataclass(frozen=True)
class Atmosphere:
    scenario: Scenario
    cycle_time: datetime
    lead_hours: float

    @property
    def time(self) -> datetime:
        return self.cycle_time + timedelta(hours=self.lead_hours)

    @property
    def scenario_hours(self) -> float:
        return (self.time - self.scenario.start_time) / timedelta(hours=1)

    @cached_property
    def moisture(self) -> Grid:
        """The sky is clear below -0.6 and overcast at 1, above which it rains."""
        waves = compute_waves(11, self.scenario_hours, 32)
        radar_weight = min((RADAR_FADE_HOURS - self.lead_hours) / 6, 1)
        if radar_weight <= 0:
            return waves
        edge_east_km = self.scenario.compute_squall_east_km(self.time) + SQUALL_EAST_KM_PER_NORTH_KM * HOME_NORTH_KM
        squall = np.maximum(1 - ((edge_east_km - HOME_EAST_KM - 45) / 75) ** 2, 0) * SQUALL_REGION
        radar_moisture = (
            (waves + (0.7 - waves) * np.maximum(HOME_REGION, RADAR_SYSTEMS)) + 1.2 * RADAR_SYSTEMS + 4 * squall
        )
        return np.asarray(waves + radar_weight * (radar_moisture - waves))

    def compute_mm_per_hr(self) -> Grid:
        return np.asarray(1.6 * np.maximum(self.moisture - 1, 0))

    def compute_cloud_cover_pct(self) -> Grid:
        return np.clip(38 + 62 * self.moisture, 0, 100)

    def compute_humidity_pct(self) -> Grid:
        return np.clip(62 + 18 * self.moisture, 15, 100)

    @cached_property
    def temperature_c(self) -> Grid:
        solar_hours = self.time.hour + self.time.minute / 60 + LONS / 15
        daily_cycle = np.cos(np.radians(15 * (solar_hours - 15.5))) * (6 - 0.03 * self.compute_cloud_cover_pct())
        air_mass = compute_waves(12, self.scenario_hours, 8) * (0.5 + np.abs(LATS) / 13)
        temperature_c = 29 - 0.0058 * LATS**2 + air_mass + daily_cycle - 0.4 * self.compute_mm_per_hr()
        return np.asarray(temperature_c + (daily_cycle + air_mass / 3 - 7 - temperature_c) * COLD_AIR)

    def compute_feels_like_c(self) -> Grid:
        return self.temperature_c + (self.temperature_c - 14) * self.compute_humidity_pct() / 400

    def compute_cape(self) -> Grid:
        saturated_cape = 150 * np.maximum(self.temperature_c - 18, 0) + 1200 * SQUALL_REGION
        return np.asarray(saturated_cape * np.clip(self.moisture, 0, 1))
