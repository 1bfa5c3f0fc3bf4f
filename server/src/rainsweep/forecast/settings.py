from pydantic import BaseModel


class ForecastSettings(BaseModel):
    pass
