import numpy as np

from rainsweep.stations.volume import NO_ECHO, Sweep
from tests.support.level2 import START_TIME, STATION_LAT, STATION_LON


def build_sweep(value=NO_ECHO, product="reflectivity", tilt=0.5):
    values = np.full((720, 1832), value, np.float16)
    return Sweep(product, START_TIME, STATION_LAT, STATION_LON, tilt, np.arange(0.25, 360, 0.5), 2.125, 0.25, values)
