import time
from concurrent.futures import ThreadPoolExecutor


def map_concurrently(function, arguments):
    with ThreadPoolExecutor(max_workers=10) as executor:
        return list(executor.map(function, arguments))


def wait_until(get_value, timeout_seconds=60):
    """Poll `get_value` until it returns a truthy value, and return that value."""
    deadline = time.monotonic() + timeout_seconds
    while not (value := get_value()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{get_value.__qualname__} stayed falsy for {timeout_seconds} s")
        time.sleep(0.02)
    return value
