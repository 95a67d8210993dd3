from tests.support.factories import create_brand, create_product, update_record
from tests.support.responses import get_field_errors, list_items, list_values, read_json


async def test_name_in_another_case_is_a_duplicate(client):
    await create_brand(client, name="Velora")
    response = await client.post("/brands", json={"name": "VELORA"})
    assert get_field_errors(response) == {"name": "Another brand already has this name."}


async def test_list_is_sorted_by_name_with_product_counts(client):
    brand = await create_brand(client, name="Zenith")
    await create_brand(client, name="apex")
    await create_product(client, brandId=brand["id"])
    brands = await list_items(client, "/brands")
    assert [(item["name"], item["productCount"]) for item in brands] == [("apex", 0), ("Zenith", 1)]


async def test_active_filter_excludes_a_deactivated_brand(client):
    await create_brand(client, name="Apex")
    await update_record(client, "/brands", await create_brand(client), active=False)
    assert await list_values(client, "/brands", "name", active=True) == ["Apex"]


async def test_stale_edit_conflicts(client):
    brand = await create_brand(client)
    await update_record(client, "/brands", brand, name="Apex")
    response = await client.put(f"/brands/{brand['id']}", json=brand)
    assert read_json(response, 409)["code"] == "edit_conflict"
