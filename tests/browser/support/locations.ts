/** Denver. The stand-in weather brings it no rain and no warning, however long the server has run. */
export const FAIR_WEATHER_COORDINATES = { lat: 39.74, lon: -104.99 };
