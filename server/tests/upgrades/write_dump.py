"""Writes dumps/<newest revision>.sql. In server/: .venv/bin/python -m tests.upgrades.write_dump

Run it for each release that has a new revision, and keep the dumps of earlier releases.
"""

import asyncio
import logging
import re
import subprocess

from sqlalchemy import update

from spokeline.core.logs import configure_logging
from spokeline.main import create_app
from spokeline.migrations.revisions import get_head_revision
from spokeline.migrations.upgrade import upgrade_schema
from spokeline.models.accounts import Account
from tests.support.auth import post_forgot
from tests.support.billing import post_payment, post_reversal, post_void
from tests.support.clients import create_admin_client
from tests.support.databases import build_settings, create_temporary_database
from tests.support.doubles import FakeClock, RecordingMailer
from tests.support.imports import import_file
from tests.support.responses import read_json
from tests.support.sample_records import create_sample_records
from tests.upgrades.dump_files import DUMP_DIRECTORY

# Comments, psql's own commands, and a setting that PostgreSQL 15 and 16 lack.
_OMITTED_LINE_PATTERN = re.compile(r"$|--|\\(un)?restrict |SET transaction_timeout ")


async def create_records(client):
    records = await create_sample_records(client)
    key_header = {"Idempotency-Key": "payment-1"}
    invoice = read_json(await post_payment(client, records.invoice, "200", headers=key_header), 201)
    read_json(await post_reversal(client, invoice["payments"][0]))
    read_json(await post_void(client, invoice))
    transfer = {
        "delta": -4,
        "reason": "transfer",
        "counterpartDealerId": records.other_dealer["id"],
    }
    read_json(await client.post(f"/inventory/{records.item['id']}/adjust", json=transfer))
    await import_file(
        client,
        "invoices",
        "dealerCode,externalNumber,issueDate,dueDate,amount\n"
        f"{records.dealer['code']},OLD-17,2026-11-30,2026-12-30,1234.56\n",
    )
    (await post_forgot(client)).raise_for_status()


async def populate_database(database_url):
    settings = build_settings(database_url)
    app = create_app(settings, RecordingMailer(), FakeClock())
    try:
        async with await create_admin_client(app) as client:
            await create_records(client)
        async with app.state.database.begin() as transaction:
            await transaction.execute(update(Account).values(password_hash="not a hash"))
    finally:
        await app.state.database.engine.dispose()


def write_dump():
    with create_temporary_database() as database_url:
        upgrade_schema(database_url)
        asyncio.run(populate_database(database_url))
        options = ["--no-owner", "--no-privileges", "--no-comments", "--inserts", "--encoding=UTF8"]
        dump = subprocess.check_output(["pg_dump", *options, database_url], encoding="utf-8")
    lines = [f"{line}\n" for line in dump.splitlines() if not _OMITTED_LINE_PATTERN.match(line)]
    dump_path = DUMP_DIRECTORY / f"{get_head_revision()}.sql"
    dump_path.write_text("".join(lines), encoding="utf-8")
    print(f"Wrote {dump_path}")


if __name__ == "__main__":
    configure_logging(logging.WARNING)
    write_dump()
