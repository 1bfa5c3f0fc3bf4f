from pydantic import BaseModel


class RadarSettings(BaseModel):
    index_url: str = "https://api.rainviewer.com/public/weather-maps.json"
