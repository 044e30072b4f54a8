import pytest

from dawr_server.mushaf.service import build_page
from dawr_server.mushaf.source import PAGE_NUMBERS


@pytest.fixture(scope="session")
def pages():
    return [build_page(page_number) for page_number in PAGE_NUMBERS]


@pytest.fixture(scope="session")
def verses(pages):
    return [verse for page in pages for verse in page.verses]
