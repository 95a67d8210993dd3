import asyncio
import json
from contextlib import asynccontextmanager

import pytest
from websockets import ConnectionClosed, connect

from spokeline.events import stream
from spokeline.events.listener import ALL_TOPICS, Subscription
from spokeline.main import create_app
from tests.support.auth import deactivate_test_admin, post_logout, post_refresh, sign_in
from tests.support.doubles import RecordingMailer
from tests.support.factories import build_dealer_body, create_dealer
from tests.support.responses import read_json
from tests.support.servers import TIMEOUT_SECONDS, interrupt_database, run_server


@pytest.fixture
async def events_url(app, settings, clock):
    """The socket is served by a second app, as by another worker than the one that writes."""
    async with run_server(create_app(settings, RecordingMailer(), clock)) as address:
        yield f"ws://{address}/events"


@pytest.fixture
async def tokens(client, anonymous_client):
    return await sign_in(anonymous_client)


async def send_token(websocket, tokens):
    await websocket.send(json.dumps({"accessToken": tokens["accessToken"]}))


async def receive_topics(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), TIMEOUT_SECONDS))["topics"]


async def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed):
        await receive_topics(websocket)
    return websocket.close_code


@asynccontextmanager
async def open_authenticated_socket(url, tokens):
    async with connect(url, proxy=None) as websocket:
        await send_token(websocket, tokens)
        assert await receive_topics(websocket) == []
        yield websocket


@pytest.fixture
async def websocket(events_url, tokens):
    async with open_authenticated_socket(events_url, tokens) as authenticated_socket:
        yield authenticated_socket


async def test_commit_in_another_worker_reaches_every_socket(websocket, events_url, tokens, client):
    async with open_authenticated_socket(events_url, tokens) as other_socket:
        await create_dealer(client)

        assert await receive_topics(websocket) == ["activity", "dealers"]
        assert await receive_topics(other_socket) == ["activity", "dealers"]


async def test_rolled_back_write_announces_nothing(dealer, websocket, client):
    read_json(await client.post("/dealers", json=build_dealer_body(code=dealer["code"])), 422)
    await client.put("/me", json={"name": "Sam Lee"})

    assert await receive_topics(websocket) == ["activity"]


@pytest.mark.parametrize("message", ['{"accessToken": "forged"}', "{}", "[", b"binary"])
async def test_invalid_first_message_closes_with_4403(events_url, message):
    async with connect(events_url, proxy=None) as websocket:
        await websocket.send(message)

        assert await receive_close_code(websocket) == 4403


async def test_dealer_token_closes_with_4403(events_url, anonymous_client, dealer):
    tokens = await sign_in(anonymous_client, dealer["email"], dealer["temporaryPassword"])
    async with connect(events_url, proxy=None) as websocket:
        await send_token(websocket, tokens)

        assert await receive_close_code(websocket) == 4403


async def test_socket_without_a_token_closes_with_4401(events_url, monkeypatch):
    monkeypatch.setattr(stream, "AUTHENTICATION_TIMEOUT_SECONDS", 0)
    async with connect(events_url, proxy=None) as websocket:
        assert await receive_close_code(websocket) == 4401


async def test_logout_closes_with_4401(websocket, anonymous_client, tokens):
    await post_logout(anonymous_client, tokens)

    assert await receive_close_code(websocket) == 4401


async def test_deactivation_closes_with_4403(websocket, database):
    await deactivate_test_admin(database)

    assert await receive_close_code(websocket) == 4403


async def test_token_expiry_closes_with_4401(events_url, tokens, clock):
    clock.advance_time(seconds=299.9)
    async with open_authenticated_socket(events_url, tokens) as websocket:
        clock.advance_time(seconds=1)

        assert await receive_close_code(websocket) == 4401


async def test_renewed_token_keeps_the_socket_open(
    websocket, client, anonymous_client, tokens, clock
):
    clock.advance_time(minutes=4)
    await send_token(websocket, read_json(await post_refresh(anonymous_client, tokens)))
    await (await websocket.ping())
    clock.advance_time(minutes=2)

    for _ in range(2):
        await create_dealer(client)
        assert await receive_topics(websocket) == ["activity", "dealers"]


async def test_database_outage_is_followed_by_all_topics_and_later_commits(
    websocket, client, database
):
    async with interrupt_database(database):
        pass

    assert await receive_topics(websocket) == sorted(ALL_TOPICS)
    await create_dealer(client)
    assert await receive_topics(websocket) == ["activity", "dealers"]


async def test_unread_topics_are_merged_instead_of_queued():
    subscription = Subscription()
    for topic in ["orders", "dealers"] * 1000:
        subscription.add_topics([topic])

    assert await subscription.wait_for_topics() == {"orders", "dealers"}
