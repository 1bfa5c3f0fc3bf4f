"""Seamless random textures that change with time, small features faster than large ones, as rain does."""

from dataclasses import dataclass
from functools import cache, lru_cache

import cv2
import numpy as np
from numpy.typing import NDArray

Field = NDArray[np.float32]

# One texel is 1 km.
TEXTURE_SIZE = 512


@dataclass(frozen=True)
class Noise:
    seed: int
    peak_wavelength_km: float
    # Amplitude falls with this power of the frequency above the peak. Lower values are more ragged.
    spectral_slope: float
    radians_per_hour: float

    def sample_field(self, east_km: NDArray[np.floating], north_km: NDArray[np.floating], hours: float) -> Field:
        """Return values with mean 0 and standard deviation 1. The coordinates broadcast to two dimensions."""
        x, y = (np.array(km, np.float32) for km in np.broadcast_arrays(east_km % TEXTURE_SIZE, north_km % TEXTURE_SIZE))
        return np.asarray(cv2.remap(_build_texture(self, hours), x, y, cv2.INTER_LINEAR, borderMode=cv2.BORDER_WRAP))


CELL_NOISE = Noise(seed=4, peak_wavelength_km=30, spectral_slope=2.1, radians_per_hour=1.3)
SHEET_NOISE = Noise(seed=9, peak_wavelength_km=130, spectral_slope=1.65, radians_per_hour=0.4)


@cache
def _build_spectrum(noise: Noise) -> tuple[Field, Field, Field]:
    """Return each wave's amplitude, initial phase and phase change per hour."""
    frequency = np.hypot(np.fft.fftfreq(TEXTURE_SIZE)[:, None], np.fft.rfftfreq(TEXTURE_SIZE))
    relative_frequency = (frequency * noise.peak_wavelength_km).astype(np.float32)
    amplitude = relative_frequency / (1 + relative_frequency ** (noise.spectral_slope + 1))
    random = np.random.default_rng(noise.seed)
    phase = 2 * np.pi * random.random(frequency.shape, np.float32)
    phase_rate = noise.radians_per_hour * relative_frequency**0.6 * random.standard_normal(frequency.shape, np.float32)
    return amplitude, phase, phase_rate


@lru_cache(maxsize=32)
def _build_texture(noise: Noise, hours: float) -> Field:
    amplitude, initial_phase, phase_rate = _build_spectrum(noise)
    phase = initial_phase + phase_rate * hours
    texture = np.fft.irfft2(amplitude * (np.cos(phase) + 1j * np.sin(phase)))
    return np.asarray(texture / texture.std(), np.float32)


def saturate_dbz(dbz: NDArray[np.floating], knee_dbz: float, slope: float = 0.2) -> Field:
    """Flatten values above `knee_dbz`, which gives an echo a sharp edge without an extreme centre."""
    return np.asarray(np.minimum(dbz, knee_dbz + slope * (dbz - knee_dbz)), np.float32)
