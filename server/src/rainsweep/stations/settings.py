from pydantic import PositiveInt

from rainsweep.setting_types import SettingsSection, UpstreamUrl


class StationSettings(SettingsSection):
    # An S3-style bucket with keys such as 2022/03/05/KDMX/KDMX20220305_232324_V06.
    bucket_url: UpstreamUrl | None = None
    # Keys such as KIWA/307/20260917-003629-001-S. Without it a sweep appears only when its volume is complete.
    chunk_bucket_url: UpstreamUrl | None = None
    # Per API process. A decoding process takes about 300 MB.
    decoder_process_count: PositiveInt = 2
    max_pending_loads: PositiveInt = 32
    max_pending_tiles: PositiveInt = 256
