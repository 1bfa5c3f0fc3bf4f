from typing import Literal

from rainsweep.nowcast.reflectivity import RAIN_MM_PER_HR

RainIntensity = Literal["light", "moderate", "heavy"]
PrecipitationType = Literal["rain", "snow"]

MIN_MM_PER_HR_BY_INTENSITY: dict[RainIntensity, float] = {"light": RAIN_MM_PER_HR, "moderate": 2.5, "heavy": 7.6}


def classify_intensity(mm_per_hr: float) -> RainIntensity:
    if mm_per_hr >= MIN_MM_PER_HR_BY_INTENSITY["heavy"]:
        return "heavy"
    return "moderate" if mm_per_hr >= MIN_MM_PER_HR_BY_INTENSITY["moderate"] else "light"
