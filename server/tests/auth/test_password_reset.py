import asyncio

import pytest
from sqlalchemy import select

from spokeline.auth.reset_mail import send_reset_mails
from spokeline.models.auth import PasswordReset
from tests.support.auth import (
    ADMIN_EMAIL,
    NEW_PASSWORD,
    deactivate_test_admin,
    extract_code,
    get_me,
    post_forgot,
    post_login,
    post_reset,
    request_code,
    sign_in,
)
from tests.support.doubles import RecordingMailer
from tests.support.responses import get_field_errors


class FailingMailer:
    def __init__(self, error_type):
        self.error_type = error_type

    async def send_message(self, message):
        raise self.error_type


@pytest.fixture
async def code(app, anonymous_client):
    return await request_code(app, anonymous_client)


async def run_mail_job(database):
    mailer = RecordingMailer()
    await send_reset_mails(database, mailer)
    return mailer.messages


@pytest.fixture
def emails(dealer):
    return ["nobody@example.com", dealer["email"], ADMIN_EMAIL.upper()]


async def test_every_email_gets_an_empty_202(anonymous_client, emails):
    responses = [await post_forgot(anonymous_client, email) for email in emails]

    assert {(response.status_code, response.text) for response in responses} == {(202, "")}


async def test_only_an_admin_email_gets_a_mail(anonymous_client, database, emails):
    for email in emails:
        await post_forgot(anonymous_client, email)

    assert [message["To"] for message in await run_mail_job(database)] == [ADMIN_EMAIL]


async def test_deactivated_admin_gets_no_mail(anonymous_client, database):
    await deactivate_test_admin(database)
    await post_forgot(anonymous_client)

    assert await run_mail_job(database) == []


async def test_reset_replaces_the_password(anonymous_client, code):
    assert (await post_reset(anonymous_client, code)).status_code == 204
    assert (await post_login(anonymous_client)).status_code == 401
    assert (await post_login(anonymous_client, password=NEW_PASSWORD)).status_code == 200


async def test_reset_ends_all_sessions(anonymous_client, code):
    tokens = await sign_in(anonymous_client)
    await post_reset(anonymous_client, code)

    assert (await get_me(anonymous_client, tokens)).status_code == 401


@pytest.mark.parametrize("separator", ["", " ", " – "])
async def test_code_ignores_case_spaces_and_dashes(anonymous_client, code, separator):
    response = await post_reset(anonymous_client, f" {code.upper().replace('-', separator)}\n")

    assert response.status_code == 204


async def test_code_works_once_even_for_concurrent_requests(anonymous_client, code):
    responses = await asyncio.gather(*(post_reset(anonymous_client, code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [204, 422, 422]


@pytest.mark.usefixtures("code")
async def test_wrong_code_and_unknown_email_get_the_same_field_error(anonymous_client):
    known = await post_reset(anonymous_client, "wrong")
    unknown = await post_reset(anonymous_client, "wrong", "nobody@example.com")

    assert list(get_field_errors(known)) == ["code"]
    assert known.content == unknown.content


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 204), (5, 422)])
async def test_code_allows_five_attempts(anonymous_client, code, wrong_count, expected_status):
    for _ in range(wrong_count):
        await post_reset(anonymous_client, "wrong")

    assert (await post_reset(anonymous_client, code)).status_code == expected_status


async def test_invalid_new_password_leaves_the_code_valid(anonymous_client, code):
    response = await post_reset(anonymous_client, code, password="short")

    assert list(get_field_errors(response)) == ["newPassword"]
    assert (await post_reset(anonymous_client, code)).status_code == 204


async def test_new_code_replaces_the_previous_one(app, anonymous_client, code):
    new_code = await request_code(app, anonymous_client)

    assert (await post_reset(anonymous_client, code)).status_code == 422
    assert (await post_reset(anonymous_client, new_code)).status_code == 204


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 204), (15, 422)])
async def test_code_expires_15_minutes_after_it_is_sent(
    anonymous_client, database, clock, minutes, expected_status
):
    await post_forgot(anonymous_client)
    clock.advance_time(hours=2)
    [message] = await run_mail_job(database)
    clock.advance_time(minutes=minutes)

    response = await post_reset(anonymous_client, extract_code(message))

    assert response.status_code == expected_status


async def test_code_is_not_stored_in_clear_text(database, code):
    async with database.begin() as transaction:
        row = await transaction.fetch_row(select(PasswordReset))

    assert code.replace("-", "") not in str(row).replace("-", "")


async def test_failed_mail_is_retried_after_a_delay(anonymous_client, database, clock):
    await post_forgot(anonymous_client)
    await send_reset_mails(database, FailingMailer(ConnectionRefusedError))

    assert await run_mail_job(database) == []
    clock.advance_time(seconds=2)
    [message] = await run_mail_job(database)
    assert (await post_reset(anonymous_client, extract_code(message))).status_code == 204


async def test_mail_of_a_crashed_worker_is_sent_when_its_lease_expires(
    anonymous_client, database, clock
):
    await post_forgot(anonymous_client)
    with pytest.raises(RuntimeError):
        await send_reset_mails(database, FailingMailer(RuntimeError))
    clock.advance_time(minutes=1)

    assert len(await run_mail_job(database)) == 1


async def test_concurrent_and_later_jobs_send_one_mail(anonymous_client, database, clock):
    await post_forgot(anonymous_client)

    batches = await asyncio.gather(*(run_mail_job(database) for _ in range(4)))
    clock.advance_time(minutes=5)
    batches.append(await run_mail_job(database))

    assert sum(map(len, batches)) == 1
