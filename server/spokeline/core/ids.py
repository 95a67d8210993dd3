import random
import time
from uuid import UUID


def generate_id() -> UUID:
    """Return a version 7 UUID (RFC 9562) with sub-millisecond precision.

    Ids ascend in creation order, which keeps indexes compact and orders rows that share a
    timestamp. They are not secrets.
    """
    milliseconds, nanoseconds = divmod(time.time_ns(), 1_000_000)
    fraction = nanoseconds * 4096 // 1_000_000
    random_bits = random.getrandbits(62)
    return UUID(int=milliseconds << 80 | 7 << 76 | fraction << 64 | 2 << 62 | random_bits)
