from pydantic import BaseModel


class StationSettings(BaseModel):
    pass
