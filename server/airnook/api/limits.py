"""Upper bounds on requests and accounts, set well above real use."""

import sqlalchemy as sa

from airnook.api.errors import ApiError
from airnook.database import db

MAX_BODY_BYTES = 64 * 1024
MAX_PAGE_SIZE = 1000
MAX_HOMES_PER_ACCOUNT = 50
MAX_DEVICES_PER_ACCOUNT = 500
MAX_SCENARIOS_PER_ACCOUNT = 500
MAX_GROUPS_PER_HOME = 100
MAX_ACTIONS_PER_SCENARIO = 100
MAX_PENDING_INVITES_PER_DEVICE = 50


def require_below_limit(condition: sa.ColumnElement[bool], limit: int, plural_noun: str) -> None:
    """Refuse to add a row when `limit` rows already match `condition`."""
    if db.session.execute(sa.select(sa.func.count()).where(condition)).scalar_one() >= limit:
        raise ApiError(
            409, "limit_reached", f"You can have at most {limit} {plural_noun}. Remove one first."
        )
