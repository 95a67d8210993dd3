import pytest

from tests.support.factories import build_dealer_body, create_dealer, update_record
from tests.support.responses import get_field_errors, get_json, list_items, read_json


async def test_new_dealer_is_active(client):
    assert (await create_dealer(client))["status"] == "active"


async def test_code_is_upper_cased(client):
    assert (await create_dealer(client, code="nrt01"))["code"] == "NRT01"


async def test_temporary_password_is_returned_only_on_create(client, dealer):
    assert len(dealer["temporaryPassword"]) == 14
    assert "temporaryPassword" not in await get_json(client, f"/dealers/{dealer['id']}")


async def test_duplicate_code_is_a_field_error(client, dealer):
    response = await client.post("/dealers", json=build_dealer_body(code=dealer["code"]))
    assert get_field_errors(response) == {"code": "Another dealer already uses this code."}


async def test_admin_email_in_another_case_is_a_duplicate(client):
    response = await client.post("/dealers", json=build_dealer_body(email="ADMIN@example.com"))
    assert get_field_errors(response) == {"email": "Another account already uses this email."}


@pytest.mark.parametrize(
    ("field", "value", "expected_message"),
    [
        ("code", "N!", "Use 3 to 12 letters or digits."),
        ("name", "  ", "This field is required."),
        ("name", "a\x00b", "Remove line breaks and control characters."),
        ("email", "leeds", "Enter an email address such as name@example.com."),
        ("creditLimit", "1.005", "Use at most 2 decimals."),
        ("creditLimit", "-1", "Must be 0 or more."),
        ("creditLimit", "many", "Enter a number."),
    ],
)
async def test_invalid_value_is_a_field_error(client, field, value, expected_message):
    response = await client.post("/dealers", json=build_dealer_body(**{field: value}))
    assert get_field_errors(response) == {field: expected_message}
    assert await list_items(client, "/dealers") == []


async def test_region_takes_the_spelling_in_use(client):
    await create_dealer(client, region="North")
    assert (await create_dealer(client, region="north "))["region"] == "North"
    assert await list_items(client, "/regions") == ["North"]


async def test_omitted_optional_field_keeps_its_value(client):
    dealer = await create_dealer(client, salesTargetMonthly="900")
    del dealer["salesTargetMonthly"]
    updated_dealer = await update_record(client, "/dealers", dealer, city="York")
    assert updated_dealer["salesTargetMonthly"] == "900.00"


async def test_second_save_with_the_same_updated_at_conflicts(client, dealer):
    await update_record(client, "/dealers", dealer, city="York")
    response = await client.put(f"/dealers/{dealer['id']}", json=dealer | {"city": "Hull"})
    assert read_json(response, 409)["code"] == "edit_conflict"


async def test_password_reset_issues_another_password(client, dealer):
    response = await client.post(f"/dealers/{dealer['id']}/reset-password")
    assert read_json(response)["temporaryPassword"] not in (None, dealer["temporaryPassword"])
