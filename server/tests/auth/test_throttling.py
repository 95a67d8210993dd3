import asyncio

import pytest

from spokeline.auth import sessions, throttling
from tests.support.auth import (
    ADMIN_EMAIL,
    create_client_at,
    get_error_code,
    post_forgot,
    post_login,
    post_reset,
)
from tests.support.servers import wait_until

ADDRESS = "203.0.113.1"
OTHER_ADDRESS = "203.0.113.2"


async def fail_logins(client, count, email=ADMIN_EMAIL, **options):
    responses = [await post_login(client, email, "wrong", **options) for _ in range(count)]
    return [response.status_code for response in responses]


@pytest.mark.parametrize("email", [ADMIN_EMAIL, "nobody@example.com"])
async def test_five_failures_delay_the_next_attempt(anonymous_client, email):
    assert await fail_logins(anonymous_client, 5, email) == [401] * 5

    response = await post_login(anonymous_client, email.upper())

    assert get_error_code(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "15"


async def test_delay_doubles_up_to_15_minutes(anonymous_client, clock):
    await fail_logins(anonymous_client, 4)
    delays = []
    for _ in range(8):
        await fail_logins(anonymous_client, 1)
        delays.append(int((await post_login(anonymous_client)).headers["Retry-After"]))
        clock.advance_time(seconds=delays[-1])

    assert delays == [15, 30, 60, 120, 240, 480, 900, 900]


async def test_successful_login_clears_the_count(anonymous_client):
    await fail_logins(anonymous_client, 4)
    await post_login(anonymous_client)

    assert await fail_logins(anonymous_client, 5) == [401] * 5


async def test_count_restarts_after_an_hour(anonymous_client, clock):
    await fail_logins(anonymous_client, 5)
    clock.advance_time(hours=1)

    assert await fail_logins(anonymous_client, 5) == [401] * 5


async def test_20_failures_over_many_accounts_delay_the_address(anonymous_client):
    for index in range(20):
        await fail_logins(anonymous_client, 1, f"user{index}@example.com")

    assert (await post_login(anonymous_client)).status_code == 429


@pytest.mark.parametrize(
    ("failing_address", "address", "expected_status"),
    [
        (ADDRESS, OTHER_ADDRESS, 200),
        (ADDRESS, f"::ffff:{ADDRESS}", 429),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 200),
    ],
)
async def test_failures_delay_only_their_own_address(
    app, failing_address, address, expected_status
):
    await fail_logins(create_client_at(app, failing_address), 5)

    assert (await post_login(create_client_at(app, address))).status_code == expected_status


@pytest.mark.parametrize(("peer_address", "expected_status"), [("127.0.0.1", 200), (ADDRESS, 429)])
async def test_forwarded_address_counts_only_from_a_trusted_proxy(
    app, peer_address, expected_status
):
    client = create_client_at(app, peer_address)
    await fail_logins(client, 5, headers={"X-Forwarded-For": "198.51.100.1"})

    response = await post_login(client, headers={"X-Forwarded-For": "198.51.100.2"})

    assert response.status_code == expected_status


@pytest.mark.parametrize("email", [ADMIN_EMAIL, "nobody@example.com"])
async def test_sixth_forgot_request_is_delayed(anonymous_client, email):
    statuses = [(await post_forgot(anonymous_client, email)).status_code for _ in range(6)]

    assert statuses == [202] * 5 + [429]


async def test_eleventh_wrong_code_is_delayed(anonymous_client):
    statuses = [(await post_reset(anonymous_client, "wrong")).status_code for _ in range(11)]

    assert statuses == [422] * 10 + [429]


async def test_concurrent_guesses_overshoot_the_limit_by_at_most_one(anonymous_client):
    results = await asyncio.gather(*(fail_logins(anonymous_client, 1) for _ in range(30)))

    assert results.count([401]) in (5, 6)


async def test_queued_logins_time_out_with_429_and_do_not_block_an_admin(
    anonymous_client, client, monkeypatch
):
    released = asyncio.Event()

    async def block_verification(*_):
        return await released.wait()

    async def has_drained_queue():
        return sum(not login.done() for login in logins) == throttling.MAX_CONCURRENT_ATTEMPTS

    monkeypatch.setattr(sessions, "verify_password", block_verification)
    monkeypatch.setattr(throttling, "QUEUE_TIMEOUT_SECONDS", 0)
    logins = [asyncio.create_task(post_login(anonymous_client)) for _ in range(50)]
    await wait_until(has_drained_queue)
    admin_response = await client.get("/dealers")
    released.set()

    statuses = sorted(response.status_code for response in await asyncio.gather(*logins))
    assert admin_response.status_code == 200
    assert statuses == [200] * 2 + [429] * 48
