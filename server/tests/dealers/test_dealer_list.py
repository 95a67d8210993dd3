import pytest

from tests.support.factories import create_dealer
from tests.support.responses import get_csv_rows, get_field_errors, get_json, list_values


@pytest.mark.parametrize("query", ["quebec", "QUÉBEC", "qbc0"])
async def test_search_ignores_case_and_accents(client, query):
    await create_dealer(client, name="Québec Vélo", code="QBC01")
    assert await list_values(client, "/dealers", "code", q=query) == ["QBC01"]


@pytest.mark.parametrize("query", ["%", "％", "_", "\\"])
async def test_search_for_a_wildcard_matches_nothing(client, dealer, query):
    assert await list_values(client, "/dealers", "code", q=query) == []


async def test_names_sort_without_regard_to_case_or_accents(client):
    for name in ("Zed", "éclair", "Ab Z", "Abc"):
        await create_dealer(client, name=name)
    assert await list_values(client, "/dealers", "name") == ["Ab Z", "Abc", "éclair", "Zed"]


async def test_counts_ignore_the_status_filter(client):
    await create_dealer(client)
    suspended_dealer = await create_dealer(client, status="suspended")
    page = await get_json(client, "/dealers", status="suspended")
    assert [item["id"] for item in page["items"]] == [suspended_dealer["id"]]
    assert page["counts"] == {"all": 2, "active": 1, "suspended": 1}


@pytest.mark.parametrize("sort", ["name", "-name", "-monthSales", "unpaidBalance"])
async def test_pages_return_each_dealer_once(client, sort):
    expected_ids = {(await create_dealer(client, name="Same"))["id"] for _ in range(3)}
    first_page = await get_json(client, "/dealers", sort=sort, limit=2)
    last_page = await get_json(client, "/dealers", sort=sort, cursor=first_page["nextCursor"])
    ids = [item["id"] for item in first_page["items"] + last_page["items"]]
    assert sorted(ids) == sorted(expected_ids)
    assert last_page["nextCursor"] is None


async def test_malformed_cursor_is_a_field_error(client):
    assert "cursor" in get_field_errors(await client.get("/dealers?cursor=abc"))


async def test_export_guards_a_formula(client):
    await create_dealer(client, name="=1+1")
    assert [row["name"] for row in await get_csv_rows(client, "/dealers")] == ["'=1+1"]


async def test_export_keeps_umlauts(client):
    await create_dealer(client, name="Köln Räder")
    assert [row["name"] for row in await get_csv_rows(client, "/dealers")] == ["Köln Räder"]
