class FakeClock:
    def __init__(self):
        self.epoch_ms = 1_800_000_000_000

    def get_epoch_ms(self):
        return self.epoch_ms

    def advance_time(self, duration):
        self.epoch_ms += int(duration.total_seconds() * 1000)
