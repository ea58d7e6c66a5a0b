"""Random codes that people copy from a mail or type by hand."""

import secrets
from typing import Annotated

from pydantic import AfterValidator

from airnook.api.fields import clean_text

# Without 0, O, 1 and I, which are easily confused. Ten characters carry 50 bits.
CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
CODE_GROUP_LENGTH = 5


def normalize_code(text: str) -> str:
    """Return `text` as `XXXXX-XXXXX`, whatever its case and separators."""
    characters = "".join(filter(str.isalnum, clean_text(text, 40))).upper()
    return characters and f"{characters[:CODE_GROUP_LENGTH]}-{characters[CODE_GROUP_LENGTH:]}"


def generate_code() -> str:
    return normalize_code(
        "".join(secrets.choice(CODE_ALPHABET) for _ in range(2 * CODE_GROUP_LENGTH))
    )


Code = Annotated[str, AfterValidator(normalize_code)]
