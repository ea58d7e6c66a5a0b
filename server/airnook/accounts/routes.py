from apiflask import APIBlueprint, EmptySchema

from airnook.accounts import password_reset
from airnook.accounts.authentication import (
    allow_anonymous,
    get_current_auth_session,
    get_current_user,
    issue_token,
)
from airnook.accounts.deletion import delete_account
from airnook.accounts.models import AuthSession
from airnook.accounts.schemas import (
    AccountDeletionIn,
    LoginIn,
    PasswordChangeIn,
    PasswordResetIn,
    ResetCodeRequestIn,
    SignInOut,
    SignupIn,
    UserOut,
    UserPatch,
)
from airnook.accounts.sessions import authenticate_user, revoke_sessions, start_session
from airnook.accounts.signup import create_account
from airnook.api import rate_limits
from airnook.api.fields import apply_patch
from airnook.api.rate_limits import get_user_key, limiter
from airnook.clock import get_current_time
from airnook.database import commit_transaction
from airnook.realtime.events import Resource, queue_user_changes

blueprint = APIBlueprint("accounts", __name__)


@blueprint.post("/auth/signup")
@allow_anonymous
@limiter.limit(rate_limits.SIGNUP_LIMIT)
@blueprint.input(SignupIn, arg_name="body")
@blueprint.output(SignInOut, status_code=201)
def sign_up(body: SignupIn) -> SignInOut:
    """Create an account with its first home, and sign in."""
    now = get_current_time()
    result = start_session(create_account(body, now), now)
    commit_transaction()
    return result


@blueprint.post("/auth/login")
@allow_anonymous
@limiter.limit(rate_limits.PASSWORD_ATTEMPT_LIMIT)
@blueprint.input(LoginIn, arg_name="body")
@blueprint.output(SignInOut)
def sign_in(body: LoginIn) -> SignInOut:
    result = start_session(authenticate_user(body.email, body.password), get_current_time())
    commit_transaction()
    return result


@blueprint.post("/auth/refresh")
@blueprint.output(SignInOut)
def renew_token() -> SignInOut:
    """Return a token for the same sign-in that lasts another 30 days."""
    token = issue_token(get_current_auth_session(), get_current_time())
    commit_transaction()
    return SignInOut(token=token, user=get_current_user())


@blueprint.post("/auth/logout")
@blueprint.output(EmptySchema, status_code=204)
def sign_out() -> str:
    revoke_sessions(AuthSession.id == get_current_auth_session().id)
    commit_transaction()
    return ""


@blueprint.post("/auth/reset-codes")
@allow_anonymous
@limiter.limit(rate_limits.CODE_REQUEST_LIMIT)
@blueprint.input(ResetCodeRequestIn, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def request_reset_code(body: ResetCodeRequestIn) -> str:
    """Mail a reset code. The answer is the same whether or not the address has an account."""
    password_reset.send_reset_code(body.email, get_current_time())
    commit_transaction()
    return ""


@blueprint.post("/auth/password-reset")
@allow_anonymous
@limiter.limit(rate_limits.CODE_ATTEMPT_LIMIT)
@blueprint.input(PasswordResetIn, arg_name="body")
@blueprint.output(SignInOut)
def reset_password(body: PasswordResetIn) -> SignInOut:
    """Set a new password with a mailed code, sign out everywhere else, and sign in."""
    now = get_current_time()
    result = start_session(password_reset.reset_password(body, now), now)
    commit_transaction()
    return result


@blueprint.get("/me")
@blueprint.output(UserOut)
def get_user() -> UserOut:
    return UserOut.model_validate(get_current_user())


@blueprint.patch("/me")
@blueprint.input(UserPatch, arg_name="body")
@blueprint.output(UserOut)
def update_user(body: UserPatch) -> UserOut:
    user = get_current_user()
    apply_patch(user, body)
    queue_user_changes([user.id], Resource.USER)
    commit_transaction()
    return UserOut.model_validate(user)


@blueprint.put("/me/password")
@limiter.limit(rate_limits.PASSWORD_ATTEMPT_LIMIT, key_func=get_user_key)
@blueprint.input(PasswordChangeIn, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def change_password(body: PasswordChangeIn) -> str:
    """Change the password and sign out every other phone."""
    user = get_current_user()
    password_reset.require_password(user, body.current_password, field="currentPassword")
    password_reset.set_password(user, body.new_password, get_current_auth_session())
    commit_transaction()
    return ""


@blueprint.post("/me/deletion")
@limiter.limit(rate_limits.PASSWORD_ATTEMPT_LIMIT, key_func=get_user_key)
@blueprint.input(AccountDeletionIn, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def delete_user(body: AccountDeletionIn) -> str:
    """Delete the account with its homes, devices and their data."""
    user = get_current_user()
    password_reset.require_password(user, body.password, field="password")
    delete_account(user)
    commit_transaction()
    return ""
