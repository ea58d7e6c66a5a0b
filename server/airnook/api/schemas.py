"""The base class of all request and response schemas."""

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel
from pydantic.config import JsonDict


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


def omit_default(schema: JsonDict) -> None:
    """Drop `default` from a PATCH field's JSON schema: an absent field means "unchanged"."""
    schema.pop("default", None)
