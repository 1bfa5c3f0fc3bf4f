from pydantic import BaseModel


class OperatorSettings(BaseModel):
    pass
