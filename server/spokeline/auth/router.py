from typing import Annotated

from fastapi import APIRouter, Depends, Response

from spokeline.auth import password_reset, profile, sessions
from spokeline.auth.access import AdminSession, require_admin_session
from spokeline.auth.schemas import (
    ForgotRequest,
    LoginRequest,
    PasswordChange,
    ProfileResponse,
    ProfileUpdate,
    RefreshRequest,
    ResetRequest,
    TokenResponse,
)
from spokeline.auth.throttling import AdmittedAddress
from spokeline.core.database import AppDatabase, RequestTransaction
from spokeline.idempotency.service import Idempotency, execute_idempotent_write

public_router = APIRouter(tags=["auth"])
profile_router = APIRouter(tags=["profile"])
password_router = APIRouter(tags=["profile"])


@public_router.post("/auth/login")
async def sign_in(
    database: AppDatabase, client_address: AdmittedAddress, body: LoginRequest
) -> TokenResponse:
    return await sessions.sign_in(database, body, client_address)


@public_router.post("/auth/refresh")
async def refresh_session(database: AppDatabase, body: RefreshRequest) -> TokenResponse:
    return await sessions.refresh_session(database, body.refresh_token)


@public_router.post("/auth/logout", status_code=204)
async def sign_out(database: AppDatabase, body: RefreshRequest) -> None:
    await sessions.sign_out(database, body.refresh_token)


@public_router.post("/auth/forgot", status_code=202, response_class=Response)
async def request_password_reset(
    database: AppDatabase, client_address: AdmittedAddress, body: ForgotRequest
) -> None:
    await password_reset.request_password_reset(database, body.email, client_address)


@public_router.post("/auth/reset", status_code=204)
async def reset_password(
    database: AppDatabase, client_address: AdmittedAddress, body: ResetRequest
) -> None:
    await password_reset.reset_password(database, body, client_address)


@profile_router.get("/me")
async def get_profile(transaction: RequestTransaction) -> ProfileResponse:
    return await profile.get_profile(transaction)


@profile_router.put("/me")
async def update_profile(
    transaction: RequestTransaction, idempotency: Idempotency, body: ProfileUpdate
) -> ProfileResponse:
    async def apply_write() -> ProfileResponse:
        await profile.update_profile(transaction, body)
        return await profile.get_profile(transaction)

    return await execute_idempotent_write(
        transaction, idempotency, body, ProfileResponse, apply_write
    )


# Takes no Idempotency-Key, because the key's record would hold a fast hash of both passwords.
@password_router.post("/me/password", status_code=204)
async def change_password(
    database: AppDatabase,
    session: Annotated[AdminSession, Depends(require_admin_session)],
    client_address: AdmittedAddress,
    body: PasswordChange,
) -> None:
    await profile.change_password(database, session, body, client_address)
