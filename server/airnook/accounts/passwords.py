"""bcrypt hashing. It runs in gevent's thread pool, so that it does not stall other requests."""

import unicodedata

import bcrypt
from gevent import get_hub

from airnook.context import get_settings

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_BYTES = 72


def encode_password(password: str) -> bytes:
    """Keyboards differ in how they compose accents; NFC makes them agree."""
    return unicodedata.normalize("NFC", password).encode()


def hash_password(password: str) -> str:
    salt = bcrypt.gensalt(get_settings().bcrypt_rounds)
    return get_hub().threadpool.apply(bcrypt.hashpw, (encode_password(password), salt)).decode()


def verify_password(password: str, password_hash: str) -> bool:
    password_bytes = encode_password(password)
    if len(password_bytes) > MAX_PASSWORD_BYTES:
        return False
    return get_hub().threadpool.apply(bcrypt.checkpw, (password_bytes, password_hash.encode()))
