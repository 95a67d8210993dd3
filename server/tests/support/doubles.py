from datetime import UTC, datetime, timedelta


class FakeClock:
    def __init__(self):
        self.now = datetime(2027, 3, 24, 16, 0, tzinfo=UTC)

    def __call__(self):
        return self.now

    def set_time(self, timestamp):
        self.now = datetime.fromisoformat(timestamp)

    def advance_time(self, **duration):
        self.now += timedelta(**duration)


class RecordingMailer:
    def __init__(self):
        self.messages = []

    async def send_message(self, message):
        self.messages.append(message)
