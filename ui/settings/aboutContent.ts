export const STORED_DATA = [
  { title: 'No account', subtitle: 'This phone is known to us only by a random number.' },
  { title: 'Your latest position', subtitle: 'It is used for alerts. Each new position replaces the last.' },
  { title: 'Places and settings', subtitle: 'Your saved places, alert settings, units and time zone.' },
  {
    title: 'Alerts and purchases',
    subtitle: 'Your alerts of the last 30 days, and a purchase reference if you have Premium.',
  },
];

export const DATA_SOURCES = [
  { title: 'Radar', subtitle: 'RainViewer. Pro Radar is NOAA NEXRAD.' },
  { title: 'Forecast and winds', subtitle: 'NOAA Global Forecast System' },
  { title: 'Warnings and fronts', subtitle: 'US National Weather Service' },
  { title: 'Hurricanes', subtitle: 'National Hurricane Center and Joint Typhoon Warning Center' },
  { title: 'Earthquakes', subtitle: 'US Geological Survey' },
  { title: 'Wildfires', subtitle: 'National Interagency Fire Center' },
  { title: 'Aviation', subtitle: 'Aviation Weather Center and ADS-B receiver networks' },
];

export const ATTRIBUTIONS = [
  { title: 'Radar images', subtitle: 'Weather data by RainViewer.', url: 'https://www.rainviewer.com' },
  {
    title: 'Map',
    subtitle:
      'Map data © OpenStreetMap contributors (ODbL). Made with Natural Earth. US county boundaries from Matplotlib Basemap (MIT).',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    title: 'Place names',
    subtitle: 'Place names and postal codes adapted from GeoNames (geonames.org, CC BY 4.0).',
    url: 'https://www.geonames.org',
  },
  {
    title: 'Airlines and airports',
    subtitle: 'Airline codes from OpenFlights (ODbL). Airport names from airportsdata (MIT).',
    url: 'https://openflights.org',
  },
];
