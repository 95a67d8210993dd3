from collections.abc import Callable
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

Clock = Callable[[], datetime]


def read_system_clock() -> datetime:
    return datetime.now(UTC)


def get_day_start(day: date, time_zone: ZoneInfo) -> datetime:
    """Return the first instant of `day` in `time_zone`."""
    return datetime.combine(day, time.min, time_zone)


def get_day_end(day: date, time_zone: ZoneInfo) -> datetime:
    """Return the exclusive upper bound of `day` in `time_zone`."""
    return get_day_start(day + timedelta(days=1), time_zone)
