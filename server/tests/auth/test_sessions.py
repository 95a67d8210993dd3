import asyncio

from spokeline.auth import sessions
from spokeline.auth.accounts import set_password
from tests.support.auth import (
    ADMIN_EMAIL,
    NEW_PASSWORD,
    deactivate_test_admin,
    get_error_code,
    get_me,
    post_login,
    post_logout,
    post_refresh,
    sign_in,
)
from tests.support.factories import update_record
from tests.support.responses import get_json, read_json

INVALID_CREDENTIALS = (401, "invalid_credentials")
TOKEN_EXPIRED = (401, "token_expired")
NOT_ADMIN = (403, "not_admin")


async def test_login_returns_a_five_minute_token(anonymous_client):
    assert (await sign_in(anonymous_client))["expiresIn"] == 300


async def test_login_ignores_email_case_and_surrounding_spaces(anonymous_client):
    tokens = await sign_in(anonymous_client, " ADMIN@Example.com ")

    assert read_json(await get_me(anonymous_client, tokens))["email"] == ADMIN_EMAIL


async def test_wrong_password_and_unknown_email_get_the_same_response(anonymous_client):
    known = await post_login(anonymous_client, password="wrong password")
    unknown = await post_login(anonymous_client, "nobody@example.com")

    assert get_error_code(known) == INVALID_CREDENTIALS
    assert known.content == unknown.content


async def test_password_over_72_bytes_is_not_truncated(anonymous_client, client, database):
    async with database.begin() as transaction:
        await set_password(transaction, (await get_json(client, "/me"))["authUid"], "a" * 72)

    response = await post_login(anonymous_client, password="a" * 73)

    assert get_error_code(response) == INVALID_CREDENTIALS


async def test_login_holds_no_connection_during_bcrypt(anonymous_client, database, monkeypatch):
    connection_counts = []

    async def record_connection_count(*_):
        connection_counts.append(database.engine.pool.checkedout())
        return True

    monkeypatch.setattr(sessions, "verify_password", record_connection_count)
    await sign_in(anonymous_client)

    assert connection_counts == [0]


async def test_login_fails_if_the_password_changes_during_bcrypt(
    anonymous_client, client, database, monkeypatch
):
    account_id = (await get_json(client, "/me"))["authUid"]

    async def change_password(*_):
        async with database.begin() as transaction:
            await set_password(transaction, account_id, NEW_PASSWORD)
        return True

    monkeypatch.setattr(sessions, "verify_password", change_password)

    assert get_error_code(await post_login(anonymous_client)) == INVALID_CREDENTIALS


async def test_dealer_passes_login_and_gets_403_afterwards(anonymous_client, dealer):
    tokens = await sign_in(anonymous_client, dealer["email"], dealer["temporaryPassword"])

    assert get_error_code(await get_me(anonymous_client, tokens)) == NOT_ADMIN
    assert get_error_code(await post_refresh(anonymous_client, tokens)) == NOT_ADMIN


async def test_suspended_dealer_is_refused_at_login(anonymous_client, client, dealer):
    await update_record(client, "/dealers", dealer, status="suspended")

    response = await post_login(anonymous_client, dealer["email"], dealer["temporaryPassword"])

    assert get_error_code(response) == INVALID_CREDENTIALS


async def test_deactivated_admin_gets_403_on_refresh(anonymous_client, database):
    tokens = await sign_in(anonymous_client)
    await deactivate_test_admin(database)

    assert get_error_code(await post_refresh(anonymous_client, tokens)) == NOT_ADMIN


async def test_access_token_expires_after_five_minutes(anonymous_client, clock):
    tokens = await sign_in(anonymous_client)
    clock.advance_time(minutes=5)

    assert get_error_code(await get_me(anonymous_client, tokens)) == TOKEN_EXPIRED


async def test_refresh_token_is_valid_until_its_successor_is_used(anonymous_client):
    tokens = await sign_in(anonymous_client)
    await post_refresh(anonymous_client, tokens)

    successor = read_json(await post_refresh(anonymous_client, tokens))

    assert (await post_refresh(anonymous_client, successor)).status_code == 200


async def test_concurrent_refreshes_with_one_token_all_succeed(anonymous_client):
    tokens = await sign_in(anonymous_client)

    responses = await asyncio.gather(*(post_refresh(anonymous_client, tokens) for _ in range(4)))

    assert [response.status_code for response in responses] == [200] * 4


async def test_reuse_after_the_successor_revokes_the_session(anonymous_client):
    first = await sign_in(anonymous_client)
    second = read_json(await post_refresh(anonymous_client, first))
    third = read_json(await post_refresh(anonymous_client, second))

    assert get_error_code(await post_refresh(anonymous_client, first)) == TOKEN_EXPIRED
    assert get_error_code(await post_refresh(anonymous_client, third)) == TOKEN_EXPIRED
    assert get_error_code(await get_me(anonymous_client, third)) == TOKEN_EXPIRED


async def test_access_token_is_refused_as_a_refresh_token(anonymous_client):
    tokens = await sign_in(anonymous_client)

    response = await post_refresh(anonymous_client, {"refreshToken": tokens["accessToken"]})

    assert get_error_code(response) == NOT_ADMIN


async def test_session_ends_20_minutes_after_its_last_refresh(anonymous_client, clock):
    tokens = await sign_in(anonymous_client)
    clock.advance_time(minutes=19, seconds=59)
    tokens = read_json(await post_refresh(anonymous_client, tokens))
    clock.advance_time(minutes=20)

    assert get_error_code(await post_refresh(anonymous_client, tokens)) == TOKEN_EXPIRED


async def test_both_tokens_expire_12_hours_after_sign_in(anonymous_client, clock):
    tokens = await sign_in(anonymous_client)
    for minutes in [15] * 47 + [14]:
        clock.advance_time(minutes=minutes)
        tokens = read_json(await post_refresh(anonymous_client, tokens))
    clock.advance_time(minutes=1)

    assert tokens["expiresIn"] == 60
    assert get_error_code(await get_me(anonymous_client, tokens)) == TOKEN_EXPIRED
    assert get_error_code(await post_refresh(anonymous_client, tokens)) == TOKEN_EXPIRED


async def test_logout_revokes_only_its_own_session(anonymous_client):
    tokens, other_tokens = await sign_in(anonymous_client), await sign_in(anonymous_client)

    assert (await post_logout(anonymous_client, tokens)).status_code == 204
    assert get_error_code(await get_me(anonymous_client, tokens)) == TOKEN_EXPIRED
    assert (await get_me(anonymous_client, other_tokens)).status_code == 200


async def test_logout_with_an_invalid_token_returns_204(anonymous_client):
    assert (await post_logout(anonymous_client, {"refreshToken": "é"})).status_code == 204
