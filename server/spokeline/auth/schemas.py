from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from spokeline.auth.passwords import check_password_length
from spokeline.core.schemas import Email, Name, Schema

Secret = Annotated[str, Field(min_length=1, max_length=1000, repr=False)]
NewPassword = Annotated[Secret, AfterValidator(check_password_length)]


class AdminCreate(Schema):
    email: Email
    name: Name
    password: NewPassword


class LoginRequest(Schema):
    email: Email
    password: Secret


class RefreshRequest(Schema):
    refresh_token: Secret


class TokenResponse(Schema):
    access_token: str
    refresh_token: str
    expires_in: int


class ForgotRequest(Schema):
    email: Email


class ResetRequest(Schema):
    email: Email
    code: Secret
    new_password: NewPassword


class PasswordChange(Schema):
    current_password: Secret
    new_password: NewPassword


class ProfileUpdate(Schema):
    name: Name


class Business(Schema):
    currency: str
    time_zone: str
    current_date: date
    payment_term_days: int


class ProfileResponse(Schema):
    id: UUID
    auth_uid: UUID
    email: str
    name: str
    active: bool
    created_at: datetime
    business: Business
