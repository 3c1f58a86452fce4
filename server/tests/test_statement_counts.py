"""Lists are read from the benchmark's dataset, at a small scale, with the benchmark's requests."""

import json
from pathlib import Path

import httpx2
import pytest
from sqlalchemy import event

from benchmarks.dataset import create_settings, load_samples, prepare_dataset
from benchmarks.read_cases import READ_CASES
from dev.adapters import create_dev_adapters
from koleya.app import create_api
from koleya.core.pagination import MAXIMUM_PAGE_SIZE

USER_COUNT = 500
OPENAPI = json.loads((Path(__file__).parents[1] / "openapi.json").read_text(encoding="utf-8"))
PAGED_OPERATION_IDS = [
    operation["operationId"]
    for path in OPENAPI["paths"].values()
    for operation in path.values()
    if any(parameter["name"] == "limit" for parameter in operation.get("parameters", []))
]
CASES = {case.name: case for case in READ_CASES}


@pytest.fixture(scope="module")
async def fetch_page(anyio_backend):
    """`await fetch_page(name, limit)` returns the numbers of items and of SQL statements."""
    settings = create_settings("test_dataset")
    prepare_dataset(settings, USER_COUNT, replace=True)
    samples = load_samples(settings, USER_COUNT, seed=1)
    # The largest region has the longest lists.
    region_ids = [sample["region"] for sample in samples]
    sample = max(samples, key=lambda sample: region_ids.count(sample["region"]))
    api = create_api(settings, create_dev_adapters(settings))
    statements = []
    event.listen(
        api.state.resources.read_engine.sync_engine,
        "before_cursor_execute",
        lambda *arguments: statements.append(arguments),
    )
    client = httpx2.AsyncClient(transport=httpx2.ASGITransport(api), base_url="http://koleya.test")

    async def fetch_page(name, limit):
        request = CASES[name].build_request(sample)
        request["url"] = httpx2.URL(request["url"]).copy_set_param("limit", limit)
        statements.clear()
        response = (await client.request(**request)).raise_for_status()
        return len(response.json()["items"]), len(statements)

    async with client:
        yield fetch_page
    await api.state.resources.close()


@pytest.mark.parametrize("operation_id", PAGED_OPERATION_IDS)
async def test_statement_count_does_not_depend_on_page_size(fetch_page, operation_id):
    small_item_count, small_statement_count = await fetch_page(operation_id, 1)
    large_item_count, large_statement_count = await fetch_page(operation_id, MAXIMUM_PAGE_SIZE)

    assert large_item_count > small_item_count
    assert large_statement_count == small_statement_count


async def test_feed_uses_two_statements_with_the_sign_in_check(fetch_page):
    _, statement_count = await fetch_page("list_trips", MAXIMUM_PAGE_SIZE)

    assert statement_count == 2
