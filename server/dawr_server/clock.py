import time
from typing import Protocol


class Clock(Protocol):
    def get_epoch_ms(self) -> int: ...


class SystemClock:
    def get_epoch_ms(self) -> int:
        return time.time_ns() // 1_000_000
