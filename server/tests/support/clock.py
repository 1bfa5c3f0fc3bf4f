from datetime import UTC, datetime, timedelta


class FakeClock:
    def __init__(self):
        self.time = datetime(2026, 7, 28, 11, 0, tzinfo=UTC)

    def get_time(self):
        return self.time

    def advance_time(self, **duration):
        self.time += timedelta(**duration)
