"""Applies a write at most once for each Idempotency-Key. Key and write commit together."""

import hashlib
import json
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated

from fastapi import Depends, Header, Request
from pydantic import BaseModel
from sqlalchemy import bindparam, select, text

from spokeline.core.database import Transaction
from spokeline.core.errors import ApiError
from spokeline.core.rows import SchemaT
from spokeline.core.writes import update_rows
from spokeline.models.idempotency import IdempotencyRecord

KEY_LIFETIME = timedelta(hours=24)

# Response fields that are never stored; a replay returns their default.
_SECRET_FIELDS = {"temporary_password"}

# A concurrent request with the same key waits here until the first commits or rolls back.
# Text, because SQLAlchemy recompiles its ON CONFLICT construct on every execution.
_CLAIM_KEY = text("""
    INSERT INTO idempotency_records (admin_id, key, request_hash, expires_at)
    VALUES (:admin_id, :key, :request_hash, :expires_at)
    ON CONFLICT (admin_id, key) DO UPDATE
    SET request_hash = excluded.request_hash, expires_at = excluded.expires_at
    WHERE idempotency_records.expires_at <= :now
    RETURNING key
""")
_SELECT_RECORD = select(IdempotencyRecord).where(
    IdempotencyRecord.admin_id == bindparam("admin_id"), IdempotencyRecord.key == bindparam("key")
)


@dataclass(frozen=True)
class IdempotentRequest:
    key: str | None
    path: str


async def _read_idempotent_request(
    request: Request,
    key: Annotated[
        str | None, Header(alias="Idempotency-Key", max_length=200, pattern=r"^[ -~]*$")
    ] = None,
) -> IdempotentRequest:
    return IdempotentRequest(key, request.scope["path"])


Idempotency = Annotated[IdempotentRequest, Depends(_read_idempotent_request)]


async def execute_idempotent_write(
    transaction: Transaction,
    request: IdempotentRequest,
    body: BaseModel | None,
    response_schema: type[SchemaT],
    apply_write: Callable[[], Awaitable[SchemaT]],
) -> SchemaT:
    """Return the result of `apply_write`, or the stored one if `request.key` has succeeded."""
    if not request.key:
        return await apply_write()

    # In an edit, an omitted field keeps its value, so it differs from its default.
    body_json = body.model_dump_json(exclude_unset=True) if body else ""
    request_hash = hashlib.sha256(f"{request.path}\n{body_json}".encode()).hexdigest()
    identity = {"admin_id": transaction.admin_id, "key": request.key}
    claim = {
        "request_hash": request_hash,
        "now": transaction.now,
        "expires_at": transaction.now + KEY_LIFETIME,
    }
    if await transaction.fetch_optional_row(_CLAIM_KEY, identity | claim):
        response = await apply_write()
        response_json = response.model_dump_json(exclude=_SECRET_FIELDS)
        row = identity | {"response_json": response_json}
        await update_rows(transaction, IdempotencyRecord, [row])
        return response

    record = await transaction.fetch_row(_SELECT_RECORD, identity)
    if record.request_hash != request_hash:
        raise ApiError(
            422,
            "idempotency_key_reused",
            "An earlier attempt was already saved.",
            extensions={"recordId": json.loads(record.response_json).get("id")},
        )
    return response_schema.model_validate_json(record.response_json)
