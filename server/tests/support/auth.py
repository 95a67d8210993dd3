import re

import httpx2

from spokeline.auth.accounts import set_admin_active
from spokeline.auth.reset_mail import send_reset_mails
from tests.support.clients import ADMIN_PASSWORD
from tests.support.responses import read_json

ADMIN_EMAIL = "admin@example.com"
NEW_PASSWORD = "a new long password"


def create_client_at(app, address):
    transport = httpx2.ASGITransport(app, client=(address, 50000))
    return httpx2.AsyncClient(transport=transport, base_url="http://test")


def build_bearer_header(token):
    return {"Authorization": f"Bearer {token}"}


def get_error_code(response):
    return response.status_code, response.json()["code"]


async def post_login(client, email=ADMIN_EMAIL, password=ADMIN_PASSWORD, **options):
    return await client.post("/auth/login", json={"email": email, "password": password}, **options)


async def sign_in(client, email=ADMIN_EMAIL, password=ADMIN_PASSWORD):
    return read_json(await post_login(client, email, password))


async def post_refresh(client, tokens):
    return await client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


async def post_logout(client, tokens):
    return await client.post("/auth/logout", json={"refreshToken": tokens["refreshToken"]})


async def get_me(client, tokens):
    return await client.get("/me", headers=build_bearer_header(tokens["accessToken"]))


async def post_forgot(client, email=ADMIN_EMAIL):
    return await client.post("/auth/forgot", json={"email": email})


async def post_reset(client, code, email=ADMIN_EMAIL, password=NEW_PASSWORD):
    body = {"email": email, "code": code, "newPassword": password}
    return await client.post("/auth/reset", json=body)


def extract_code(message):
    return re.search(r"\w{4}-\w{4}-\w{4}", message.get_content())[0]


async def request_code(app, client):
    await post_forgot(client)
    await send_reset_mails(app.state.database, app.state.mailer)
    return extract_code(app.state.mailer.messages[-1])


async def deactivate_test_admin(database):
    async with database.begin() as transaction:
        await set_admin_active(transaction, ADMIN_EMAIL, active=False)
