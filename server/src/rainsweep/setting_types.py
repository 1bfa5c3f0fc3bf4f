"""Building blocks of the settings."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field

# Pydantic's HttpUrl would percent-encode the braces of a URL template.
UpstreamUrl = Annotated[str, Field(pattern=r"^https?://[^/\s]")]


class SettingsSection(BaseModel):
    """Refuses an unknown field, since a misspelled variable would leave the default in effect."""

    model_config = ConfigDict(extra="forbid")
