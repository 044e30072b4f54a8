import os
from collections.abc import Callable, Iterable, Iterator
from concurrent.futures import Future, ThreadPoolExecutor
from contextlib import contextmanager
from typing import TypeVar

import click

Item = TypeVar("Item")
Result = TypeVar("Result")


@contextmanager
def run_in_parallel(
    function: Callable[[Item], Result], items: Iterable[Item], label: str
) -> Iterator[Iterable[tuple[Item, Future[Result]]]]:
    """Apply `function` to `items` on one thread per core, behind a progress bar.

    Yields each item with its future, in order. Leaving the block cancels the calls that have not
    started, so an error or Ctrl-C ends the command promptly.
    """
    executor = ThreadPoolExecutor(max_workers=os.cpu_count())
    try:
        futures = [(item, executor.submit(function, item)) for item in items]
        with click.progressbar(futures, label=label, show_pos=True) as progress:
            yield progress
    finally:
        executor.shutdown(cancel_futures=True)
