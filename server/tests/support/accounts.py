"""Signed-in API clients."""

from contextvars import Context
from uuid import uuid4

import sqlalchemy as sa

from airnook.accounts.models import AuthSession
from airnook.database import db

PASSWORD = "correct horse"


class ApiClient:
    """Sends each request in an application context of its own, as a real server does."""

    def __init__(self, app, token=None):
        self.app = app
        self.token = token

    def request(self, method, path, json=None, headers=None, **options):
        authorization = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        return Context().run(
            self.app.test_client().open,
            path,
            method=method,
            json=json,
            headers=authorization | (headers or {}),
            buffered=True,
            **options,
        )

    def get(self, path, **query):
        return self.request("GET", path, query_string=query)

    def post(self, path, json=None):
        return self.request("POST", path, json)

    def put(self, path, json=None):
        return self.request("PUT", path, json)

    def patch(self, path, json=None):
        return self.request("PATCH", path, json)

    def delete(self, path):
        return self.request("DELETE", path)


class Account(ApiClient):
    """A user on one phone, with a registered push token and an open socket."""

    def __init__(self, app, sign_in_body):
        super().__init__(app, sign_in_body["token"])
        self.id = sign_in_body["user"]["id"]
        self.email = sign_in_body["user"]["email"]
        self.home_id = self.get("/homes").json[0]["id"]
        self.push_token = uuid4().hex
        self.socket_id = uuid4().hex
        self.put("/me/push-token", {"pushToken": self.push_token})
        db.session.execute(
            sa.update(AuthSession)
            .where(AuthSession.push_token == self.push_token)
            .values(socket_id=self.socket_id)
        )
        db.session.commit()

    def get_alerts(self, alert_type=None):
        query = {"type": alert_type} if alert_type else {}
        return self.get("/alerts", limit=1000, **query).json["items"]


def sign_up(app, email, **fields):
    response = ApiClient(app).post("/auth/signup", {"email": email, "password": PASSWORD, **fields})
    assert response.status_code == 201, response.json
    return Account(app, response.json)


def sign_in(app, email, password=PASSWORD):
    response = ApiClient(app).post("/auth/login", {"email": email, "password": password})
    assert response.status_code == 200, response.json
    return Account(app, response.json)


def share_device(owner, device, member):
    """Invite `member` to `device`, accept, and return the share's id."""
    share = owner.post(f"/devices/{device.id}/shares", {"inviteeEmail": member.email}).json
    response = member.post(f"/shares/{share['id']}/accept")
    assert response.status_code == 200, response.json
    return share["id"]
