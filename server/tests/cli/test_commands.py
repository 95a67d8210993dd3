import pytest
from sqlalchemy import update

from spokeline.migrations.revisions import get_database_revision, get_head_revision
from spokeline.models.inventory import InventoryItem
from tests.support.auth import ADMIN_EMAIL, NEW_PASSWORD, get_error_code, get_me, sign_in
from tests.support.databases import create_temporary_database
from tests.support.factories import create_inventory_item, create_product
from tests.support.processes import find_free_port, run_command
from tests.support.responses import read_json


def run_create_admin(settings, email, password):
    arguments = ["create-admin", "--email", email, "--name", "Sam Lee", "--password-stdin"]
    return run_command(*arguments, stdin=f"{password}\n", DATABASE_URL=settings.database_url)


def test_migrate_needs_only_database_url_and_is_repeatable():
    with create_temporary_database() as database_url:
        results = [run_command("migrate", DATABASE_URL=database_url) for _ in range(2)]

        assert [result.returncode for result in results] == [0, 0]
        assert get_database_revision(database_url) == get_head_revision()


def test_migrate_names_its_missing_variable():
    result = run_command("migrate")

    assert result.returncode == 1
    assert result.stderr == "Missing environment variables: DATABASE_URL.\n"


def test_unreachable_database_gets_one_line_without_the_password():
    database_url = f"postgresql://user:secret@127.0.0.1:{find_free_port()}/spokeline"

    result = run_command("migrate", DATABASE_URL=database_url)

    [line] = result.stderr.splitlines()
    assert result.returncode == 1
    assert line.startswith("Cannot use the database at DATABASE_URL")
    assert "secret" not in line


async def test_created_admin_can_sign_in(settings, anonymous_client):
    run_create_admin(settings, "sam@example.com", NEW_PASSWORD)

    tokens = await sign_in(anonymous_client, "sam@example.com", NEW_PASSWORD)

    assert read_json(await get_me(anonymous_client, tokens))["name"] == "Sam Lee"


@pytest.mark.usefixtures("client")
@pytest.mark.parametrize(
    ("email", "password", "expected_text"),
    [
        (ADMIN_EMAIL.upper(), NEW_PASSWORD, "already exists"),
        ("sam@example.com", "short", "Invalid password: Use at least 10 characters."),
    ],
)
def test_create_admin_refuses_invalid_input(settings, email, password, expected_text):
    result = run_create_admin(settings, email, password)

    [line] = result.stderr.splitlines()
    assert result.returncode == 1
    assert expected_text in line


async def test_deactivated_admin_gets_403_on_the_next_request(settings, client):
    run_command("deactivate-admin", "--email", ADMIN_EMAIL, DATABASE_URL=settings.database_url)

    assert get_error_code(await client.get("/me")) == (403, "not_admin")


@pytest.fixture
def reactivated_admin(settings, client):
    for command in ("deactivate-admin", "reactivate-admin"):
        run_command(command, "--email", ADMIN_EMAIL, DATABASE_URL=settings.database_url)


async def test_reactivated_admin_can_sign_in_again(reactivated_admin, anonymous_client):
    response = await get_me(anonymous_client, await sign_in(anonymous_client))

    assert response.status_code == 200


async def test_reactivation_does_not_revive_an_earlier_session(reactivated_admin, client):
    assert get_error_code(await client.get("/me")) == (401, "token_expired")


async def test_deactivate_admin_refuses_a_dealer_email(settings, dealer):
    arguments = ["deactivate-admin", "--email", dealer["email"]]

    result = run_command(*arguments, DATABASE_URL=settings.database_url)

    assert result.returncode == 1
    assert result.stderr.startswith("No administrator has the email")


@pytest.mark.parametrize(
    ("stored_qty", "expected_exit_status", "expected_text"),
    [(5, 0, "No differences."), (6, 1, "qty_on_hand is 6")],
)
async def test_verify_data_exits_with_1_only_on_a_difference(
    settings, database, client, dealer, stored_qty, expected_exit_status, expected_text
):
    await create_inventory_item(client, dealer, await create_product(client), qtyOnHand=5)
    async with database.begin() as transaction:
        await transaction.execute(update(InventoryItem).values(qty_on_hand=stored_qty))

    result = run_command("verify-data", DATABASE_URL=settings.database_url)

    assert (result.returncode, result.stderr) == (expected_exit_status, "")
    assert expected_text in result.stdout
