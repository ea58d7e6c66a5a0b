"""Field types for text as people type it. Their error messages are shown to users."""

import unicodedata
from collections.abc import Callable
from typing import Annotated, Any

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from airnook.api.schemas import Schema, omit_default


def create_field_error(message: str) -> PydanticCustomError:
    return PydanticCustomError("invalid_input", "{message}", {"message": message})


def clean_text(text: str, max_length: int) -> str:
    """Return `text` in NFC with whitespace collapsed, or raise if it cannot be stored."""
    cleaned_text = " ".join(unicodedata.normalize("NFC", text).split())
    if any(unicodedata.category(character) == "Cc" for character in cleaned_text):
        raise create_field_error("Remove the invisible control characters.")
    if len(cleaned_text) > max_length:
        raise create_field_error(f"Use at most {max_length} characters.")
    return cleaned_text


def create_name_validator(max_length: int) -> Callable[[str], str]:
    def validate_name(text: str) -> str:
        name = clean_text(text, max_length)
        if not name:
            raise create_field_error("Enter a name.")
        return name

    return validate_name


def validate_optional_name(text: str | None) -> str | None:
    return clean_text(text or "", 30) or None


def normalize_email(text: str) -> str:
    try:
        return validate_email(text.strip(), check_deliverability=False).normalized.lower()
    except EmailNotValidError:
        raise create_field_error("Enter an e-mail address like name@example.com.") from None


def declare_patch_field() -> Any:
    """Declare a PATCH field that may be absent; `model_fields_set` tells whether it was sent."""
    return Field(default=None, json_schema_extra=omit_default)


def apply_patch(row: object, patch: Schema) -> None:
    """Copy the fields that the request sent onto the attributes of the same name."""
    for name in patch.model_fields_set:
        setattr(row, name, getattr(patch, name))


Name = Annotated[str, AfterValidator(create_name_validator(30))]
ShortName = Annotated[str, AfterValidator(create_name_validator(20))]
OptionalName = Annotated[str | None, AfterValidator(validate_optional_name)]
EmailAddress = Annotated[str, AfterValidator(normalize_email)]
