import sqlalchemy as sa

from airnook.accounts.models import AuthSession, PasswordResetCode
from airnook.accounts.sessions import revoke_sessions
from airnook.clock import get_current_time
from airnook.database import commit_transaction, db
from airnook.jobs import register_periodic_job


@register_periodic_job(seconds=60)
def delete_expired_credentials() -> None:
    now = get_current_time()
    revoke_sessions(AuthSession.expires_at <= now)
    db.session.execute(sa.delete(PasswordResetCode).where(PasswordResetCode.expires_at <= now))
    commit_transaction()
