import pytest
from sqlalchemy import select

from spokeline.models.activity import ActivityEvent
from tests.support.auth import NEW_PASSWORD, get_me, post_login, sign_in
from tests.support.clients import ADMIN_PASSWORD
from tests.support.responses import get_field_errors, get_json, read_json


async def post_password(client, current_password=ADMIN_PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return await client.post("/me/password", json=body)


async def test_current_date_follows_the_business_time_zone(client, clock):
    clock.set_time("2027-04-01T05:59:00+00:00")

    assert (await get_json(client, "/me"))["business"] == {
        "currency": "USD",
        "timeZone": "America/Regina",
        "currentDate": "2027-03-31",
        "paymentTermDays": 30,
    }


async def test_rename_saves_the_trimmed_name(client):
    profile = read_json(await client.put("/me", json={"name": " Sam Lee "}))

    assert profile["name"] == "Sam Lee"


async def test_rename_is_recorded_as_activity(client, database):
    await client.put("/me", json={"name": " Sam Lee "})

    async with database.begin() as transaction:
        activity = await transaction.fetch_row(select(ActivityEvent))
    assert activity.field_changes == [
        {"field": "name", "old_value": "Alex Rivera", "new_value": "Sam Lee"}
    ]


@pytest.mark.parametrize(
    "password", [NEW_PASSWORD, " padded password ", "é" * 36, "nul\0inside it"]
)
async def test_password_change_replaces_the_password(client, anonymous_client, password):
    assert (await post_password(client, new_password=password)).status_code == 204
    assert (await post_login(anonymous_client)).status_code == 401
    assert (await post_login(anonymous_client, password=password)).status_code == 200


async def test_password_change_ends_only_the_other_sessions(client, anonymous_client):
    other_tokens = await sign_in(anonymous_client)

    await post_password(client)

    assert (await client.get("/me")).status_code == 200
    assert (await get_me(anonymous_client, other_tokens)).status_code == 401


async def test_wrong_current_password_is_a_field_error(client):
    response = await post_password(client, "wrong password")

    assert list(get_field_errors(response)) == ["currentPassword"]
    assert (await client.get("/me")).status_code == 200


async def test_repeated_wrong_current_passwords_are_throttled(client):
    statuses = [(await post_password(client, "wrong password")).status_code for _ in range(6)]

    assert statuses == [422] * 5 + [429]


@pytest.mark.parametrize("password", ["123456789", "a" * 73, "é" * 37])
async def test_new_password_outside_the_length_limits_is_a_field_error(client, password):
    response = await post_password(client, new_password=password)

    assert list(get_field_errors(response)) == ["newPassword"]
